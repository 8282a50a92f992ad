/** What the phone's system settings say. `renderApp` sets the language. */
export const phoneSettings = { languageCode: 'en' };

export const getLocales = () => [{ languageCode: phoneSettings.languageCode }];
export const getCalendars = () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }];
export const useLocales = () => getLocales();
export const useCalendars = () => getCalendars();
