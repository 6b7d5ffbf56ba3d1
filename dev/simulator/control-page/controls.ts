import { html } from 'hono/html';

/** The request that `page.js` sends when a control is used. */
export type ControlRequest = {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
};

export type Tone = 'neutral' | 'good' | 'warning' | 'danger' | 'water';

export function renderButton(label: string, request: ControlRequest, tone: Tone = 'neutral') {
  return html`<button type="button" class="${tone}" data-request="${JSON.stringify(request)}">
    ${label}
  </button>`;
}

export function renderSelect(
  label: string,
  options: { label: string; isSelected: boolean; request: ControlRequest }[],
) {
  const renderedOptions = options.map(
    (option) =>
      html`<option value="${JSON.stringify(option.request)}" ${option.isSelected && 'selected'}>
        ${option.label}
      </option>`,
  );
  return html`<label
    >${label}<select>
      ${renderedOptions}
    </select></label
  >`;
}

export function renderNumberField(label: string, name: string, value?: number, placeholder = '') {
  return html`<label>
    ${label}
    <input type="number" step="any" name="${name}" value="${value}" placeholder="${placeholder}" />
  </label>`;
}

/** Sends its non-empty fields as the body, or as the value of `bodyKey` in it. */
export function renderForm(
  fields: unknown,
  submit: { label: string; request: ControlRequest; bodyKey?: string; tone?: Tone },
) {
  return html`<form
    data-request="${JSON.stringify(submit.request)}"
    data-body-key="${submit.bodyKey}"
  >
    ${fields}<button class="${submit.tone}">${submit.label}</button>
  </form>`;
}

export function renderBadge(label: string, tone: Tone) {
  return html`<span class="badge ${tone}">${label}</span>`;
}
