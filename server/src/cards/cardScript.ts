import { scriptRoute } from '../http/script';

export const cardScriptPath = '/pay/scripts/card.js';

const source = `const frame = document.querySelector('iframe');
const form = document.getElementById('pay');
addEventListener('message', ({ source, origin, data }) => {
  if (source !== frame.contentWindow || origin !== new URL(frame.src).origin) return;
  if (!data || data.type !== 'card.token' || typeof data.token !== 'string') return;
  form.elements.token.value = data.token;
  frame.hidden = true;
  form.hidden = false;
  form.querySelector('button').focus();
});
form.addEventListener('submit', () => {
  form.querySelector('button').textContent = 'Paying…';
});
frame.hidden = false;
`;

export const cardScript = scriptRoute({
  path: cardScriptPath,
  summary: 'The script that takes a token from the card processor’s form',
  source,
});
