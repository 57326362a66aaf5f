import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Provider } from 'react-redux';
import { configureStore } from '@reduxjs/toolkit';
import { Consoles } from '../../src/components/controls/Consoles';
import { Hud } from '../../src/components/hud/Hud';
import { InstrumentPanel } from '../../src/components/instruments/InstrumentPanel';
import { FeedContext } from '../../src/components/instruments/live';
import { NO_INSETS, panelLayoutFor } from '../../src/components/instruments/panelLayout';
import { ReadingsFeed } from '../../src/components/instruments/readings';
import { viewGeometryFor } from '../../src/components/scene/viewGeometry';
import { settings } from '../../src/redux/settings';
import { Flight } from '../../src/services/flight/flight';

const WINDOW = { width: 844, height: 390 };
const view = viewGeometryFor(WINDOW);
const layout = panelLayoutFor(WINDOW, NO_INSETS);

async function openCockpit() {
  const flight = new Flight();
  const feed = new ReadingsFeed(flight);
  await render(
    <Provider store={configureStore({ reducer: { settings: settings.reducer } })}>
      <GestureHandlerRootView>
        <FeedContext value={feed}>
          <Hud view={view} clearTopPt={44} coveredSidePt={layout.sidePt} />
          <InstrumentPanel layout={layout} />
          <Consoles flight={flight} layout={layout} insets={NO_INSETS} />
        </FeedContext>
      </GestureHandlerRootView>
    </Provider>,
  );
  return { flight, feed };
}

beforeEach(() => jest.useFakeTimers());

test("the phone's components draw the cockpit, and a frame moves the HUD's horizon", async () => {
  const { flight, feed } = await openCockpit();
  expect(screen.getByTestId('airspeed')).toHaveTextContent('93');
  flight.touch.pitch = 0.5;
  for (let i = 0; i < 8; i++) flight.advance(0.25);
  await act(async () => {
    feed.publish();
    await jest.advanceTimersByTimeAsync(100);
  });
  const { transform } = getAnimatedStyle(screen.getByTestId('hud-horizon'));
  expect(transform[1].translateY).toBeGreaterThan(20);
  expect(transform[1].translateY).toBeCloseTo(view.focalPt * Math.tan(feed.readings.pitchRad), 0);
});

test("a screen reader's click works a key, and a finger's click is left to the gesture", async () => {
  const { flight } = await openCockpit();
  const brakes = screen.getByRole('button', { name: 'Brakes' });
  await fireEvent(brakes, 'click', { nativeEvent: { pointerType: 'touch' } });
  expect(flight.controls.brake).toBe(0);
  await fireEvent(brakes, 'click', { nativeEvent: {} });
  expect(flight.controls.brake).toBe(1);
});
