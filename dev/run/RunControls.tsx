import type { ReactNode } from 'react';
import type { PermissionStatus } from '@/ports/core';
import { PanelSection, StoreSelect } from '../panel/controls';
import { gpsControlStore } from './gpsSimulator';
import { NotificationTray } from './NotificationTray';
import { permissionStore } from './permissions';
import { runnerControlStore } from './runner';
import { batteryStore } from './sensors';

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};

function GpsControls(): ReactNode {
  return (
    <PanelSection title="GPS simulation">
      <StoreSelect
        label="Time scale"
        store={gpsControlStore}
        field="timeScale"
        options={{ '1×': 1, '4×': 4, '20×': 20, '60×': 60 }}
      />
      <StoreSelect
        label="Pace"
        store={runnerControlStore}
        field="speedMps"
        options={{ '4:00 /km': 1000 / 240, '5:12 /km': 1000 / 312, '6:30 /km': 1000 / 390, Walking: 1.4 }}
      />
      <StoreSelect
        label="Movement"
        store={runnerControlStore}
        field="direction"
        options={{ 'Along the route': 1, Standing: 0, 'Against the route': -1 }}
      />
      <StoreSelect
        label="Position"
        store={runnerControlStore}
        field="targetOffsetM"
        options={{ 'On the route': 0, '60 m off the route': 60, '300 m off the route': 300 }}
      />
      <StoreSelect
        label="GPS signal"
        store={gpsControlStore}
        field="accuracyM"
        options={{ Good: 5, Weak: 80, Lost: null }}
      />
    </PanelSection>
  );
}

function PermissionControls(): ReactNode {
  return (
    <PanelSection title="Permissions">
      <StoreSelect
        label="Location"
        store={permissionStore}
        field="location"
        options={{ ...PERMISSION_OPTIONS, Approximate: 'approximate', 'Services off': 'services_disabled' }}
      />
      <StoreSelect label="Motion" store={permissionStore} field="motion" options={PERMISSION_OPTIONS} />
      <StoreSelect
        label="Notifications"
        store={permissionStore}
        field="notifications"
        options={PERMISSION_OPTIONS}
      />
      <StoreSelect
        label="Answer to prompts"
        store={permissionStore}
        field="promptAnswer"
        options={{ Allow: 'granted', Deny: 'denied' }}
      />
    </PanelSection>
  );
}

function BatteryControls(): ReactNode {
  return (
    <PanelSection title="Battery">
      <StoreSelect
        label="Battery level"
        store={batteryStore}
        field="level"
        options={{ '80%': 0.8, '16%': 0.16, '15%': 0.15, '5%': 0.05 }}
      />
      <StoreSelect
        label="Charging"
        store={batteryStore}
        field="isCharging"
        options={{ No: false, Yes: true }}
      />
    </PanelSection>
  );
}

export function RunControls(): ReactNode {
  return (
    <>
      <GpsControls />
      <NotificationTray />
      <PermissionControls />
      <BatteryControls />
    </>
  );
}
