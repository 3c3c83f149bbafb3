import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { buildReceptionistNumber } from '../calls/buildReceptionistNumber';
import { simulateCall, type SimulatedCall } from '../calls/simulateCall';
import { DEMO_ORG_ID } from '../seed/seedDemoCompany';
import { runScript } from '../stack/runScript';
import { SetupError } from '../stack/SetupError';

function createScriptedCaller(speeches: string[]): SimulatedCall['readSpeech'] {
  return () => {
    const speech = speeches.shift();
    if (speech !== undefined) console.log(`Caller: ${speech}`);
    return speech;
  };
}

function createInteractiveCaller(): SimulatedCall['readSpeech'] {
  console.log('Type what the caller says. An empty line is silence, and Ctrl-D hangs up.');
  const lines = createInterface({ input: process.stdin })[Symbol.asyncIterator]();
  return async () => {
    process.stdout.write('Caller: ');
    return (await lines.next()).value;
  };
}

runScript(async () => {
  const { values, positionals: speeches } = parseArgs({
    allowPositionals: true,
    options: {
      from: { type: 'string' },
      to: { type: 'string', default: buildReceptionistNumber(DEMO_ORG_ID) },
    },
  });
  await simulateCall({
    ...values,
    readSpeech: speeches.length > 0 ? createScriptedCaller(speeches) : createInteractiveCaller(),
    onReply: (text) => console.log(`Receptionist: ${text}`),
  }).catch((error: unknown) => {
    throw new SetupError(
      `The call to ${values.to} failed; it needs a running \`npm run dev\`. ${String(error)}`,
    );
  });
  console.log('\nThe call has ended. Its lead is on the Leads tab.');
  return 0;
});
