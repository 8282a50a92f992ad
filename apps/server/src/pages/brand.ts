// The app's design tokens, for mails and pages. No web font is loaded, so that no third party sees a request.

export const PRODUCT_NAME = 'Trail Camera Photo';

export const TITLE_FONT = "Fraunces, 'Iowan Old Style', Georgia, serif";
export const BODY_FONT = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export const LIGHT_COLORS = {
  background: '#F5F3EB',
  surface: '#FFFFFF',
  border: '#E2DFD2',
  text: '#171D17',
  textMuted: '#5B655A',
  accent: '#2C5A35',
  onAccent: '#FFFFFF',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0E120F',
  surface: '#181E19',
  border: '#2A332B',
  text: '#F3F2EA',
  textMuted: '#A6B0A4',
  accent: '#CBE38C',
  onAccent: '#16200B',
};
