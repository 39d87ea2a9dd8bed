import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getLegend, getPastDate, pressMapAtLight, pressRole } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap, renderWithAirport, restartApp } from '@dev/testing/renderApp';

const [RED, AMBER, GREEN] = ['#FF4D4F', '#FFA940', '#34D17B'];
const [YELLOW, CYAN, GREY] = ['#FFE14D', '#22D3EE', '#8B95A1'];

function createTorqueScenario() {
  return createScenario({
    lights: [
      { lastTorqueAt: getPastDate(89).toISOString() },
      { lastTorqueAt: getPastDate(92).toISOString() },
      { lastTorqueAt: getPastDate(1).toISOString(), torqueNever: true },
    ],
  });
}

function getColors({ adapters }) {
  return ['L-001', 'L-002', 'L-003'].map(adapters.map.getLightColor);
}

async function selectTorqueView() {
  await pressButton('Show map views');
  await pressRole('radio', 'Torque Status');
}

async function pickDate(date) {
  await pressButton(/^Torqued since/);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
}

async function openAirport({ airport }) {
  await fireEvent.press(await screen.findByText(airport.name));
}

async function changeFirstLight({ server, lights, adapters }, changes) {
  await act(async () => {
    server.updateLight(lights[0].id, changes);
    adapters.foreground.emit();
  });
}

describe('colours', () => {
  test('opens in the Faults view, with a count for each colour', async () => {
    const lights = [{ faultState: 'open' }, { faultState: 'in_progress' }, {}, {}];

    const scenario = await renderMap(createScenario({ lights }));

    expect(screen.getByText('EGXX · Faults view')).toBeOnTheScreen();
    expect(getColors(scenario)).toEqual([RED, AMBER, GREEN]);
    expect(getLegend()).toEqual(['Open fault: 1', 'In progress: 1', 'No open fault: 2']);
  });

  test('Torque Status counts the torques of the last 90 days by default', async () => {
    const scenario = await renderMap(createTorqueScenario());

    await selectTorqueView();

    expect(getColors(scenario)).toEqual([YELLOW, CYAN, GREY]);
    expect(getLegend()).toEqual(['Needs torque: 1', 'Torqued: 1', 'Never torqued: 1', 'Warning: 0']);
  });

  test('an earlier date turns older torques yellow and leaves exempt lights grey', async () => {
    const scenario = await renderMap(createTorqueScenario());
    await selectTorqueView();

    await pickDate(getPastDate(120));

    expect(getColors(scenario)).toEqual([YELLOW, YELLOW, GREY]);
  });

  test('the picked date starts at local midnight', async () => {
    const times = [new Date(2025, 5, 10, 0, 30), new Date(2025, 5, 9, 23, 30), new Date(2025, 5, 10, 0, 0)];
    const lights = times.map((time) => ({ lastTorqueAt: time.toISOString() }));
    const scenario = await renderMap(createScenario({ lights }));
    await selectTorqueView();

    await pickDate(new Date(2025, 5, 10, 14, 45));

    expect(getColors(scenario)).toEqual([YELLOW, CYAN, YELLOW]);
    expect(screen.getByRole('button', { name: 'Torqued since 10 Jun 2025' })).toBeOnTheScreen();
  });

  test('offers five date presets, with 90 days selected', async () => {
    await renderMap();
    await selectTorqueView();

    const presets = screen.getAllByRole('radio', { name: /day$| d$/ });

    expect(presets.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Today',
      'Yesterday',
      '30 d',
      '60 d',
      '90 d',
    ]);
    expect(presets[4]).toBeChecked();
  });

  test('a preset sets the date in one tap', async () => {
    const scenario = await renderMap(createTorqueScenario());
    await selectTorqueView();

    await pressRole('radio', '30 d');

    expect(getColors(scenario)).toEqual([CYAN, CYAN, GREY]);
  });

  test("Inspection Due follows the airport's inspection interval", async () => {
    const lights = [62, 56, 40].map((dayCount) => ({ lastInspectedAt: getPastDate(dayCount).toISOString() }));
    const scenario = await renderMap(createScenario({ lights, airport: { inspectionIntervalDays: 60 } }));

    await pressButton('Show map views');
    await pressRole('radio', 'Inspection Due');

    expect(getColors(scenario)).toEqual(['#F759AB', '#F5F5F5', '#4C8DFF']);
    expect(getLegend()).toEqual(['Overdue: 1', 'Due within 7 days: 1', 'Up to date: 1']);
  });
});

describe('updates', () => {
  test('switching the view and the date sends no light to the map', async () => {
    const { adapters } = await renderMap(createTorqueScenario());

    await selectTorqueView();
    await pickDate(getPastDate(120));

    expect(adapters.map.getCallCounts()).toEqual({ setFeatureState: 0, sourceLoad: 2 });
  });

  test('one changed light among 6,000 costs one feature state call and no reload', async () => {
    const scenario = await renderMap(createScenario({ lights: 6000 }));

    await changeFirstLight(scenario, { faultState: 'open' });

    await waitFor(() => expect(getColors(scenario)).toEqual([RED, GREEN, GREEN]));
    expect(scenario.adapters.map.getCallCounts()).toEqual({ setFeatureState: 1, sourceLoad: 2 });
  });

  test('an incoming change leaves the open date picker as it is', async () => {
    const scenario = await renderMap(createTorqueScenario());
    await selectTorqueView();
    await pressButton(/^Torqued since/);
    const { value } = screen.getByTestId('date-picker').props;

    await changeFirstLight(scenario, { torqueNever: true });

    await screen.findByLabelText('Never torqued: 2');
    expect(value).toBeInstanceOf(Date);
    expect(screen.getByTestId('date-picker').props.value).toBe(value);
  });
});

describe('interaction', () => {
  test('the view switcher is hidden until the arrow is pressed', async () => {
    await renderMap();

    expect(screen.queryByRole('radio', { name: 'Torque Status' })).toBeNull();
  });

  test('tapping a light opens its detail', async () => {
    await pressMapAtLight(await renderMap(), 'L-002');

    expect(await screen.findByRole('heading', { name: 'L-002' })).toBeOnTheScreen();
  });

  test('the compass turns the map north up', async () => {
    const { adapters } = await renderMap(createScenario({ lights: 200 }));
    expect(adapters.map.getCamera().bearing).toBeCloseTo(90, 0);

    await pressButton('Turn the map north up');

    expect(adapters.map.getCamera().bearing).toBe(0);
  });

  test('the fit button undoes a zoom', async () => {
    const { adapters } = await renderMap();
    await pressButton('Zoom in');
    expect(adapters.map.getCamera().zoom).toBe(19.5);

    await pressButton('Fit the lights on screen');

    expect(adapters.map.getCamera().zoom).toBe(18);
  });

  test.each([3, 0])('shows the designators of the plan at an airport with %d lights', async (lights) => {
    const scenario = createScenario({ lights });
    const label = {
      type: 'Feature',
      properties: { layer: 'runway_label', designator: '09L' },
      geometry: { type: 'Point', coordinates: [-2, 53] },
    };
    scenario.server.setPlan(scenario.airport.id, { type: 'FeatureCollection', features: [label] });

    await renderMap(scenario);

    expect(await screen.findByText('09L')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('draws every light when first opened offline', async () => {
    const scenario = await renderWithAirport(createScenario({ lights: 600 }));
    scenario.adapters.transport.setOffline(true);
    await restartApp(scenario);

    await openAirport(scenario);

    await waitFor(() => expect(scenario.adapters.map.countDrawnLights()).toBe(600));
  });

  test('says what to do when the airport has no lights', async () => {
    await openAirport(await renderWithAirport(createScenario({ lights: 0 })));

    expect(await screen.findByRole('heading', { name: 'No lights yet' })).toBeOnTheScreen();
  });

  test('explains a failed first download, and loads the map on retry', async () => {
    const scenario = createScenario();
    const { transport } = scenario.adapters;
    transport.dropRequests({ path: '/lights' });
    await openAirport(await renderWithAirport(scenario));
    await screen.findByRole('heading', { name: 'The lights did not load' });

    transport.clearFailures();
    await pressButton('Retry');

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('shows the progress of the first download in lights', async () => {
    const scenario = createScenario({ server: { feedPageSize: 500 }, lights: 1200 });
    const { transport } = scenario.adapters;
    transport.dropRequests({ path: '/lights', skipCount: 1 });
    await renderWithAirport(scenario);
    transport.clearFailures();
    transport.pauseReplies({ path: '/lights' });

    await openAirport(await restartApp(scenario));

    await screen.findByRole('heading', { name: 'Downloading lights' });
    expect(screen.getByText('500 of 1,200 lights')).toBeOnTheScreen();
  });
});
