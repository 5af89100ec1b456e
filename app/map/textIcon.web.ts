import * as L from 'leaflet';

/** Leaflet would read a string as HTML. */
export function textElement(text: string, className = '') {
  return Object.assign(document.createElement('span'), {
    textContent: text,
    className,
  });
}

/** Text centred on a point, in a box the size of a thumb. */
export function textIcon(text: string, className: string, background = '') {
  const html = textElement(text, className);
  html.style.background = background;
  return L.divIcon({ html, className: 'spot', iconSize: [44, 44] });
}
