// A UDP host that levels off and holds altitude, heading and speed, in the JSON format.
//
//   node examples/udp-altitude-hold.mjs 49001
//   npx fss fly --realtime --udp json --udp-host 127.0.0.1:49001
//
// For a phone, add this computer's address on the network: ... 49001 192.168.1.20

import { createSocket } from 'node:dgram';

const [port = '49001', localAddress = '127.0.0.1'] = process.argv.slice(2);

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the control law that keeps the aircraft as it was in the `first` frame. */
function holdFrom(first) {
  let lastTimeS = first.timeS;
  let steadyPitchDeg = first.pitchDeg;
  let steadyThrottle = first.throttle;

  return (state) => {
    const dtS = state.timeS - lastTimeS;
    lastTimeS = state.timeS;

    const wantedFpm = clamp(8 * (first.altFt - state.altFt), -500, 500);
    const climbErrorFpm = wantedFpm - state.climbFpm;
    steadyPitchDeg = clamp(steadyPitchDeg + 0.002 * climbErrorFpm * dtS, -10, 12);
    const wantedPitchDeg = steadyPitchDeg + 0.005 * climbErrorFpm;

    const speedErrorKt = first.iasKt - state.iasKt;
    steadyThrottle = clamp(steadyThrottle + 0.01 * speedErrorKt * dtS, 0, 1);

    const headingErrorDeg = ((first.headingDeg - state.headingDeg + 540) % 360) - 180;
    const wantedBankDeg = clamp(headingErrorDeg, -15, 15);

    return {
      elevator: 0.04 * (wantedPitchDeg - state.pitchDeg) - 0.005 * state.pitchRateDegS,
      aileron: 0.03 * (wantedBankDeg - state.bankDeg) - 0.005 * state.rollRateDegS,
      throttle: steadyThrottle + 0.05 * speedErrorKt,
    };
  };
}

let control;
let lastTimeS = Infinity;

const socket = createSocket('udp4', (frame, simulator) => {
  const state = JSON.parse(frame);
  // Flight time starts again with each new flight.
  if (state.timeS < lastTimeS) {
    control = holdFrom(state);
    console.log(`Holding ${Math.round(state.altFt)} ft`);
  }
  lastTimeS = state.timeS;
  socket.send(JSON.stringify(control(state)), simulator.port, simulator.address);
});

socket.bind(Number(port), localAddress, () =>
  console.log(`Listening on ${localAddress}:${socket.address().port}`),
);
