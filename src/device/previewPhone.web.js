/** The simulated phone whose frame this app runs in, in the browser preview. */
export const phone = window.frameElement.simulatedPhone;

export function onPhoneEvent(type, listener) {
  const relay = event => listener(event.detail);
  window.addEventListener(`phone:${type}`, relay);
  return () => window.removeEventListener(`phone:${type}`, relay);
}
