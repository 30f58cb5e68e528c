// Deliberately not the app's theme, so that the panel is never mistaken for a part of the app.
export const panelColors = {
  background: '#1F2329',
  option: '#3A414B',
  text: '#FFFFFF',
  secondaryText: '#B8C0CC',
  errorText: '#FFB4AB',
  handle: '#8A93A0',
};
