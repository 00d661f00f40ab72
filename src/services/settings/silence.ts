/** The causes of silence that the app can see for itself. */
export const SILENCE = {
  noEngine:
    'This device has no offline voice, so only tiles with a recording can be heard. Add a text-to-speech voice in the device’s settings, then open Dayburrow again.',
  capAtZero: 'The volume cap is at 0%, so your child will not be heard.',
  deviceMuted: 'This device’s volume is turned right down. Turn it up with the volume buttons.',
};
