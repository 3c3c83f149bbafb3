import { simulateCall } from '@gablebid/dev/calls/simulateCall';

// The caller ID, then the answers to the after-hours script: message, name, address, callback number.
const OVERNIGHT_CALLS = [
  ['+13035550142', 'Emergency, the kitchen roof is leaking.', 'Rachel Donovan', '1180 Aspen St'],
  ['+17205550126', 'I need a quote for a new roof.', 'Owen Park', '305 Sycamore Drive'],
  ['+13035550152', 'Not an emergency, but the shed leaks.', 'Grace Lind', '740 Willow Road'],
  ['+13035550118', 'We have hail damage.', 'José Peña', '92 Cedar Court'],
  ['+18005550199', 'Your business listing has expired.', 'Listing Services'],
  ['+13035550163'],
  ['anonymous', 'I want a roof inspection.', 'Tom Becker', '18 Elm Street', '303 555 0171'],
  ['+13035550134', 'We need new gutters.', 'Aisha Khan', '2210 Poplar Way'],
  ['+17205550126', 'Please add the garage to my quote.', 'Owen Park', '305 Sycamore Drive'],
  ['+17205550187', 'Some shingles blew off.'],
  ['+13035550109', 'I need a skylight replaced.', 'Mei Chen', '57 Spruce Lane'],
  ['+17205550145', 'The chimney flashing is loose.', 'Pat O’Neill', '801 Linden Avenue'],
];

export async function placeOvernightCalls(receptionistNumber) {
  for (const [from, ...speeches] of OVERNIGHT_CALLS) {
    await simulateCall({ to: receptionistNumber, from, readSpeech: () => speeches.shift() });
  }
}
