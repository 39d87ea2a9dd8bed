import './preview.css';

import { View } from 'react-native';

import demo from '../demo/demo.json';

function createDemoPayload({ icao, name }) {
  return JSON.stringify({
    v: 1,
    icao,
    name,
    systemUrl: demo.systemUrl,
    tenantId: demo.organization.tenantId,
  });
}

/** Stands in for the camera's picture: it offers the demo's QR codes, and scans any typed text. */
export function PreviewScanner({ onScan, isTorchOn, style, testID }) {
  function handleSubmit(event) {
    event.preventDefault();
    onScan(new FormData(event.target).get('text'));
  }

  return (
    <View style={style} testID={testID}>
      <form className="scanner" data-torch={isTorchOn} onSubmit={handleSubmit}>
        {demo.airports.map((airport) => (
          <button key={airport.icao} type="button" onClick={() => onScan(createDemoPayload(airport))}>
            Scan {airport.icao}
          </button>
        ))}
        <input name="text" aria-label="Text to scan" placeholder="Text to scan" autoComplete="off" />
        <button>Simulate scan</button>
      </form>
    </View>
  );
}
