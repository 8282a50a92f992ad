import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionChange } from '../../../store/sessionSlice';
import { EMPTY_GALLERY_FILTER, type GalleryFilter } from './galleryFilter';

export const galleryFilterSlice = createSlice({
  name: 'galleryFilter',
  initialState: EMPTY_GALLERY_FILTER,
  reducers: {
    galleryFilterSet: (_filter, { payload }: PayloadAction<GalleryFilter>) => payload,
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => EMPTY_GALLERY_FILTER),
});

export const { galleryFilterSet } = galleryFilterSlice.actions;
