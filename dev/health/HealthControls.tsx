import type { ReactNode } from 'react';
import { PanelSection, StoreSelect } from '../panel/controls';
import { healthStore } from './healthStore';

export function HealthControls(): ReactNode {
  return (
    <PanelSection title="Health">
      <StoreSelect
        label="Health profile"
        store={healthStore}
        field="profile"
        options={{ Recovered: 'recovered', Tired: 'tired', 'No data': 'no_data', Denied: 'denied' }}
      />
      <StoreSelect
        label="Health store"
        store={healthStore}
        field="storeState"
        options={{
          Available: 'available',
          'Phone locked': 'locked',
          'HRV not granted': 'partial',
          'Not installed': 'not_installed',
          'Update required': 'update_required',
        }}
      />
      <StoreSelect
        label="Watch"
        store={healthStore}
        field="watchOutcome"
        options={{
          'Hands over': 'handed_over',
          'Not paired': 'not_paired',
          'Notifications off': 'notifications_denied',
          Fails: 'failed',
        }}
      />
      <StoreSelect
        label="Bluetooth"
        store={healthStore}
        field="bluetoothAccess"
        options={{ 'Not asked': 'undetermined', On: 'granted', Off: 'powered_off', Denied: 'denied' }}
      />
      <StoreSelect
        label="Sensor"
        store={healthStore}
        field="sensorState"
        options={{ Worn: 'worn', 'No skin contact': 'no_contact', 'Out of range': 'out_of_range' }}
      />
      <StoreSelect
        label="Heart rate"
        store={healthStore}
        field="heartRateBpm"
        options={{ '120 bpm': 120, '140 bpm': 140, '155 bpm': 155, '175 bpm': 175 }}
      />
    </PanelSection>
  );
}
