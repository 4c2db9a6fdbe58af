/** Resolves once the screen has been drawn. A hidden tab draws nothing, and must not wait for it. */
export const afterPaint = () =>
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, 100);
  });
