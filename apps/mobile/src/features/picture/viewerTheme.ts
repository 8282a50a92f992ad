import { darkTheme } from '../../ui';

/** Pure black, so that an infrared picture is the brightest thing on a screen in the dark. */
export const viewerTheme = { ...darkTheme, colors: { ...darkTheme.colors, background: '#000000' } };
