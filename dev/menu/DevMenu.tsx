import { Chip, IconButton, ListGroup, Row, Section, Sheet, ToggleRow } from '@/components';
import { useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  getSwitches,
  setSwitches,
  subscribeToSwitches,
  SWITCH_OPTIONS,
  type Switches,
} from '../switches';
import { useTestControls } from './testControls';

const TOGGLE_LABELS = {
  isOffline: 'Offline',
  isStorageFull: 'Storage full',
  deniesPermissions: 'Deny permissions',
  isAppleCredentialRevoked: 'Apple sign-in revoked',
  usesApiStandIn: 'API stand-in',
} as const;

const CHOICE_LABELS = {
  apiFault: 'API fault',
  appleOutcome: 'Apple sign-in outcome',
  billingOutcome: 'Billing outcome',
  clockOffsetDays: 'Clock offset in days',
} as const;

const listKeys = <Value extends object>(value: Value): (keyof Value)[] =>
  Object.keys(value) as (keyof Value)[];

export function DevMenu(): ReactElement | null {
  const switches = useSyncExternalStore(subscribeToSwitches, getSwitches);
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);

  async function applySwitches(changes: Partial<Switches>): Promise<void> {
    await setSwitches(changes);
    await queryClient.invalidateQueries({ queryKey: ['today'] });
  }

  useTestControls(applySwitches);
  if (switches.isMenuHidden) return null;

  return (
    <SafeAreaProvider style={styles.layer}>
      <View style={styles.button}>
        <IconButton icon="tool" label="Developer menu" onPress={() => setIsOpen(true)} />
      </View>
      <Sheet isVisible={isOpen} title="Developer menu" onClose={() => setIsOpen(false)}>
        <ListGroup>
          {listKeys(TOGGLE_LABELS).map((name) => (
            <ToggleRow
              key={name}
              label={TOGGLE_LABELS[name]}
              isOn={switches[name]}
              onChange={(isOn) => void applySwitches({ [name]: isOn })}
            />
          ))}
        </ListGroup>
        {listKeys(CHOICE_LABELS).map((name) => (
          <Section key={name} label={CHOICE_LABELS[name]}>
            <Row wrap>
              {SWITCH_OPTIONS[name].map((option) => (
                <Chip
                  key={option}
                  label={String(option)}
                  icon={switches[name] === option ? 'check' : undefined}
                  onPress={() => void applySwitches({ [name]: option })}
                />
              ))}
            </Row>
          </Section>
        ))}
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  button: { position: 'absolute', top: '55%', end: -14, opacity: 0.6 },
});
