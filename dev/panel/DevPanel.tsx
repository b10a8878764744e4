import {useSyncExternalStore} from 'react';
import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from '../browser/simulation';
import {openSamplePaper, SAMPLE_PAPERS} from './samplePapers';

const FLAGS = [
  ['isOffline', 'Airplane mode'],
  ['isScreenLocked', 'Screen locked'],
  ['isDiskFull', 'Disk full'],
  ['isCameraDenied', 'Camera denied'],
  ['isTileServerFailing', 'Some tiles fail'],
  ['isRouterFailing', 'Routing fails'],
  ['isSyncDirectoryUnreachable', 'Sync directory unreachable'],
] as const;

const MODES = [
  ['gps', 'GPS', ['stationary', 'moving', 'noFix', 'denied', 'unavailable']],
  [
    'reader',
    'Device reader',
    ['model', 'fixed', 'swapped', 'failing', 'hanging'],
  ],
] as const;

/** Matches the breakpoint in page.css. */
const isWideWindow = window.matchMedia('(min-width: 760px)').matches;

export function DevPanel() {
  const simulation = useSyncExternalStore(subscribeToSimulation, getSimulation);
  return (
    <details open={isWideWindow}>
      <summary>Development panel</summary>
      <h2>Sample papers</h2>
      {SAMPLE_PAPERS.map(({title, url}) => (
        <button key={url} onClick={() => openSamplePaper(url)}>
          {title}
        </button>
      ))}
      <h2>Faults</h2>
      {FLAGS.map(([key, title]) => (
        <label key={key}>
          {title}
          <input
            type="checkbox"
            checked={simulation[key]}
            onChange={event => updateSimulation({[key]: event.target.checked})}
          />
        </label>
      ))}
      <h2>Device</h2>
      {MODES.map(([key, title, options]) => (
        <label key={key}>
          {title}
          <select
            value={simulation[key]}
            onChange={event => updateSimulation({[key]: event.target.value})}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {(['lat', 'lng'] as const).map(axis => (
        <label key={axis}>
          GPS {axis}
          <input
            size={10}
            defaultValue={simulation.position[axis]}
            onBlur={event =>
              updateSimulation({
                position: {
                  ...simulation.position,
                  [axis]: Number(event.target.value) || 0,
                },
              })
            }
          />
        </label>
      ))}
    </details>
  );
}
