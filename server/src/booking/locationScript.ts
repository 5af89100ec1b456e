import { scriptRoute } from '../http/script';

// The button stays hidden unless this runs, so the page is whole without it.
const source = `const button = document.getElementById('locate');
const report = document.getElementById('located');
if (navigator.geolocation && isSecureContext) {
  const { lat, lng } = button.form.elements;
  const show = (coords, words) => {
    lat.value = coords ? coords.latitude : '';
    lng.value = coords ? coords.longitude : '';
    button.textContent = coords ? 'Remove my location' : 'I’m there now: add my location';
    report.textContent = words;
  };
  const added = 'Location added. It helps the technician find you.';
  const failed = () => show(null, 'We couldn’t get an exact location. The address is enough.');
  if (lat.value) show({ latitude: lat.value, longitude: lng.value }, added);
  else show(null, '');
  button.hidden = false;
  button.onclick = () => {
    if (lat.value) return show(null, '');
    report.textContent = 'Finding you…';
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => (coords.accuracy > 500 ? failed() : show(coords, added)),
      failed,
      { enableHighAccuracy: true, timeout: 15000 },
    );
  };
}
`;

export const locationScript = scriptRoute({
  path: '/book/location.js',
  summary:
    'The script with which a visitor can add their position to a request',
  source,
});
