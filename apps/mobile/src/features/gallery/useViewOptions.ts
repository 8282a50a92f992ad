import { useStoredValue } from '../../offline/useStoredValue';

type ViewOptions = { stacksSequences: boolean; hidesEmptyPictures: boolean };

const DEFAULT_VIEW_OPTIONS: ViewOptions = { stacksSequences: false, hidesEmptyPictures: false };

export function useViewOptions(): [ViewOptions, (options: ViewOptions) => void] {
  return useStoredValue('gallery.viewOptions', DEFAULT_VIEW_OPTIONS);
}
