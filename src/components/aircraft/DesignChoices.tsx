import type { FC } from 'react';
import type { AircraftPickerProps } from './AircraftPicker';

export const DesignChoices: FC<AircraftPickerProps> = () => null;
