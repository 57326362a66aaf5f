import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttitudeIndicator } from './AttitudeIndicator';
import { IlsIndicator } from './IlsIndicator';
import { AirspeedDial, Altimeter, ClimbDial, RadioAltimeter } from './needleDials';
import { DIAL_GAP_PT, type PanelLayout } from './panelLayout';

const ONE_ROW = [[AirspeedDial, AttitudeIndicator, IlsIndicator, Altimeter, ClimbDial]];
const BASIC_T = [
  [AirspeedDial, AttitudeIndicator, Altimeter],
  [RadioAltimeter, IlsIndicator, ClimbDial],
];

export const InstrumentPanel = memo(function InstrumentPanel({ layout }: { layout: PanelLayout }) {
  return (
    <View style={[styles.rows, { height: layout.dialsPt }]}>
      {(layout.twoDialRows ? BASIC_T : ONE_ROW).map((dials, row) => (
        <View key={row} style={styles.row}>
          {dials.map((Instrument, column) => (
            <Instrument key={column} sizePt={layout.dialPt} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { justifyContent: 'center', gap: DIAL_GAP_PT },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
