// What a phone's browser has that Chromium on a computer lacks.

export const IPHONE = {
  userAgent:
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
  hasTouch: true,
};

/** In the page: it was opened from the Home Screen. */
export function asInstalled() {
  navigator.standalone = true;
}

/** In the page: a share sheet. `sheet.refusal` is the name of the error that it gives. */
export function withShareSheet() {
  const sheet = (window.sheet = { shared: [], refusal: '', isTapStale: false });
  // The test's own calls into the page would count as taps.
  addEventListener(
    'click',
    ({ target }) => {
      if (/^(Share|Download)$/.test(target.textContent)) sheet.isTapStale = false;
    },
    true,
  );
  Object.defineProperty(navigator, 'userActivation', {
    get: () => ({ isActive: !sheet.isTapStale }),
  });
  navigator.canShare = () => true;
  navigator.share = async ({ files }) => {
    const refusal = sheet.isTapStale ? 'NotAllowedError' : sheet.refusal;
    if (refusal) throw new DOMException('', refusal);
    sheet.shared.push(files.map(({ name }) => name));
  };
}
