/** Usage: [filter...] [--scheme light|dark]... [--width N]... [--large-text] [--scale N] */
import {parseArgs} from 'node:util';
import {endFileScope} from '../../test/support/cleanup';
import {portOffset, ports} from '../environment';
import {buildPhoneBundle} from '../preview/previewBundle';
import {startEmulators} from '../processes/emulators';
import {getChromiumPath, isPortFree} from '../processes/prerequisites';
import {addCleanup, runScript, ScriptError} from '../processes/runScript';
import {
  loadScenarios,
  OUTPUT_DIRECTORY,
  runScenario,
  type CaptureSettings,
} from '../screenshots/scenarioRunner';
import {LARGE_FONT_SCALE} from '../preview/phoneOptions';

function parseCommandLine(): {filters: string[]; settings: CaptureSettings} {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      scheme: {type: 'string', multiple: true, default: ['light', 'dark']},
      width: {type: 'string', multiple: true, default: ['390', '320']},
      'large-text': {type: 'boolean'},
      scale: {type: 'string', default: '1'},
    },
  });
  return {
    filters: positionals,
    settings: {
      schemes: values.scheme as CaptureSettings['schemes'],
      widths: values.width.map(Number),
      fontScale: values['large-text'] ? LARGE_FONT_SCALE : 1,
      deviceScaleFactor: Number(values.scale),
    },
  };
}

runScript(async () => {
  const {filters, settings} = parseCommandLine();
  const scenarios = loadScenarios(filters);
  if (scenarios.length === 0) {
    throw new ScriptError(
      `No scenario's name contains ${filters.join(' or ')}.`,
    );
  }
  getChromiumPath();
  const areEmulatorsRunning = !(await isPortFree(ports.hub));
  await Promise.all([
    buildPhoneBundle(),
    areEmulatorsRunning || startEmulators({portOffset}),
  ]);
  addCleanup(endFileScope);

  let problemCount = 0;
  for (const scenario of scenarios) {
    const problems = await runScenario(scenario, settings);
    console.log(
      `${problems.length > 0 ? 'FAIL' : 'ok  '} ${scenario.group}/${scenario.name}`,
    );
    problems.forEach(problem => console.log(`     ${problem}`));
    problemCount += problems.length;
  }
  console.log(
    `${scenarios.length} scenarios, ${problemCount} problems. Images: ${OUTPUT_DIRECTORY}`,
  );
  return problemCount > 0 ? 1 : 0;
});
