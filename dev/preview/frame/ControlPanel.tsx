import { computeDestination } from '../../../src/utils/geodesy';
import { DEFAULT_POSITION, type DeviceState, useDeviceState } from '../device/deviceState';

const STEP_METERS = 10;
const GPS_STATE_LABELS: Record<DeviceState['gpsState'], string> = {
  available: 'Fix',
  searching: 'Searching',
  approximate: 'Approximate',
  off: 'Off',
  denied: 'Denied',
};
const BEARINGS = { West: 270, North: 0, South: 180, East: 90 };

interface ControlPanelProps {
  getAppWindow: () => Window | null;
}

export default function ControlPanel({ getAppWindow }: ControlPanelProps) {
  const { isOnline, gpsState, longitude, latitude, accuracyMeters } = useDeviceState();
  const setDevice = useDeviceState.setState;

  function handleMove([nextLongitude = longitude, nextLatitude = latitude]: number[]) {
    setDevice({ longitude: Number(nextLongitude.toFixed(7)), latitude: Number(nextLatitude.toFixed(7)) });
  }

  function handleMoveToMapCenter() {
    const appWindow = getAppWindow();
    if (appWindow?.document.querySelector('.leaflet-container')) {
      handleMove(appWindow.previewControl.getCamera().center);
    }
  }

  return (
    <aside className="panel">
      <h1>Caposaldo</h1>
      <p>
        The phone app in a browser. These controls stand in for the phone’s hardware. Escape closes a sheet, a search or
        a drawing, as Android’s back button does.
      </p>

      <section>
        <label className="row">
          <h2>Airplane mode</h2>
          <input
            type="checkbox"
            role="switch"
            checked={!isOnline}
            onChange={() => setDevice({ isOnline: !isOnline })}
          />
        </label>
      </section>

      <section>
        <h2>GPS</h2>
        <div className="buttons">
          {Object.entries(GPS_STATE_LABELS).map(([state, label]) => (
            <button
              key={state}
              aria-pressed={state === gpsState}
              onClick={() => setDevice({ gpsState: state as DeviceState['gpsState'] })}
            >
              {label}
            </button>
          ))}
        </div>
        <label className="row">
          Accuracy
          <input
            type="range"
            min={1}
            max={60}
            value={accuracyMeters}
            onChange={(event) => setDevice({ accuracyMeters: event.target.valueAsNumber })}
          />
          <output>± {accuracyMeters} m</output>
        </label>
      </section>

      <section>
        <h2>Position</h2>
        <div className="row">
          {Object.entries({ latitude, longitude }).map(([name, value]) => (
            <label key={name} className="coordinate">
              {name}
              <input
                type="number"
                step={0.0001}
                value={value}
                onChange={(event) => setDevice({ [name]: event.target.valueAsNumber || 0 })}
              />
            </label>
          ))}
        </div>
        <p>Walk {STEP_METERS} m</p>
        <div className="buttons">
          {Object.entries(BEARINGS).map(([label, bearing]) => (
            <button
              key={label}
              onClick={() => handleMove(computeDestination([longitude, latitude], bearing, STEP_METERS))}
            >
              {label}
            </button>
          ))}
        </div>
        <p>Jump to</p>
        <div className="buttons">
          <button onClick={handleMoveToMapCenter}>Map centre</button>
          <button onClick={() => setDevice(DEFAULT_POSITION)}>Demo town</button>
        </div>
      </section>

      <div className="buttons">
        <button onClick={() => getAppWindow()?.location.reload()}>Restart the app</button>
      </div>
    </aside>
  );
}
