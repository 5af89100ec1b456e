import {
  applianceBrands,
  applianceTypes,
  arrivalWindowLabels,
  arrivalWindows,
  distinct,
  formatDate,
  formatLongDate,
  formatSpan,
  html,
  limits,
  mostProblemLength,
  windowValue,
  type DayWindow,
  type Markup,
  type Refusal,
  type Shop,
} from '@pilotlight/domain';
import type { Page } from '../http/page';
import { locationScript } from './locationScript';
import { shopFooter } from './pages';
import { bookingStyles } from './styles';
import type { TypedForm } from './submission';

interface Form {
  shop: Shop;
  windows: readonly DayWindow[];
  typed: TypedForm;
  refusal?: Refusal;
}

type Name = keyof TypedForm;

const daysShownAtFirst = 5;
const optional = html`<small>Optional</small>`;

const faultOf = ({ refusal }: Form, name: Name) =>
  refusal?.fields?.[name] &&
  html`<p class="error" id="${name}-error">${refusal.fields[name]}</p>`;

/** A control between its label and its error. The first one at fault takes the focus. */
function labelled(
  form: Form,
  name: Name,
  label: Markup | string,
  control: (identity: Markup) => Markup,
) {
  const fault = faultOf(form, name);
  const isFirstFault = Object.keys(form.refusal?.fields ?? {})[0] === name;
  const state =
    fault &&
    html`aria-invalid="true" aria-describedby="${name}-error"
    ${isFirstFault && 'autofocus'}`;
  return html`<label for="${name}">${label}</label
    >${control(html`id="${name}" name="${name}" ${state}`)}${fault}`;
}

const input = (
  form: Form,
  name: Name,
  label: Markup | string,
  traits: Markup,
) =>
  labelled(
    form,
    name,
    label,
    identity =>
      html`<input
        ${identity}
        ${traits}
        value="${form.typed[name]}"
        maxlength="${limits.nameLength}"
      />`,
  );

function applianceCard(form: Form) {
  const { typed } = form;
  const types = [...applianceTypes, 'Other appliance'].map(
    type => html`<option ${type === typed.type && 'selected'}>${type}</option>`,
  );
  return html`<section class="card">
    <h2><b>1</b>What needs fixing?</h2>
    ${labelled(
      form,
      'type',
      'Appliance',
      identity =>
        html`<select ${identity} required>
          <option value="">Choose one</option>
          ${types}
        </select>`,
    )}
    ${input(form, 'brand', html`Brand ${optional}`, html`list="brands" autocomplete="off"`)}
    <datalist id="brands">
      ${applianceBrands.map(brand => html`<option>${brand}</option>`)}
    </datalist>
    ${labelled(form, 'problem', 'What is wrong?', identity => textarea(html`${identity} rows="3" maxlength="${mostProblemLength}" required`, typed.problem))}
  </section>`;
}

const textarea = (traits: Markup, text: string) =>
  html`<textarea ${traits}>${text}</textarea>`;

function windowChoice({ shop, windows, typed }: Form, when: DayWindow) {
  const value = windowValue(when);
  if (!windows.map(windowValue).includes(value))
    return html`<span class="muted">Not available</span>`;
  const [words, hours] = [
    arrivalWindowLabels[when.window],
    formatSpan(shop.windows[when.window]),
  ];
  const spoken = `${formatLongDate(when.date)}, ${words} ${hours}`;
  const traits = html`value="${value}" aria-label="${spoken}"
  ${value === typed.when && 'checked'}`;
  const radio = html`<input type="radio" name="when" required ${traits} />`;
  return html`<label
    >${radio}<span>${words} <i>${hours}</i></span></label
  >`;
}

function dayRow(form: Form, date: string) {
  const day = html`<b>${formatDate(date, 'ddd')}</b
    ><br />${formatDate(date, 'MMM D')}`;
  const choices = arrivalWindows.map(window =>
    windowChoice(form, { date, window }),
  );
  return html`<div class="day">
    <div>${day}</div>
    ${choices}
  </div>`;
}

function timeCard(form: Form) {
  const days = distinct(form.windows.map(({ date }) => date));
  const later = days.slice(daysShownAtFirst);
  const isLaterChosen = later.some(date => form.typed.when.startsWith(date));
  return html`<section class="card" role="group" aria-labelledby="when">
    <h2 id="when"><b>2</b>When suits you?</h2>
    ${faultOf(form, 'when')}
    ${days.slice(0, daysShownAtFirst).map(date => dayRow(form, date))}
    ${
      later.length > 0 &&
      html`<details ${isLaterChosen && 'open'}>
        <summary>Later days</summary>
        ${later.map(date => dayRow(form, date))}
      </details>`
    }
  </section>`;
}

const contactCard = (form: Form) =>
  html`<section class="card">
    <h2><b>3</b>Where do we find you?</h2>
    ${input(form, 'name', 'Name', html`autocomplete="name" required`)}
    ${input(form, 'phone', 'Phone', html`type="tel" autocomplete="tel" required`)}
    ${input(form, 'email', html`Email ${optional}`, html`type="email" autocomplete="email"`)}
    ${input(form, 'address', 'Address', html`autocomplete="street-address" placeholder="${'Street, town and ZIP'}" required`)}
    <button type="button" id="locate" class="secondary" hidden></button>
    <p id="located" class="muted" role="status"></p>
  </section>`;

export function formPage(form: Form): Page {
  const { shop, typed, refusal } = form;
  const carried = (['token', 'lat', 'lng'] as const).map(
    name => html`<input type="hidden" name="${name}" value="${typed[name]}" />`,
  );
  return {
    title: shop.name,
    subtitle: 'Book a repair',
    head: html`${bookingStyles}
      <script type="module" src="${locationScript.path}"></script>`,
    body: html`<form method="post">
        ${refusal && html`<p class="notice bad" role="alert"><b>Not sent yet.</b> ${refusal.message}</p>`}
        ${applianceCard(form)}${timeCard(form)}${contactCard(form)}${carried}
        <input
          class="aside"
          name="referral"
          tabindex="-1"
          autocomplete="off"
          aria-hidden="true"
        />
        <button>Request this visit</button>
      </form>
      ${shopFooter(shop)}`,
  };
}
