// The track and the thumb are the two elements before the input, and their sizes are set inline.
const SWITCH_CSS = `
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  width: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}
`;

/** Gives React Native Web's switch the size and colours of a phone's. */
export function restyleSwitches(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${SWITCH_CSS}</style>`);
}
