import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { palette } from '@/styles/tokens';

interface SwitchPanelProps {
  title: string;
  text: string;
  setting: { on: boolean; set: (on: boolean) => void };
  children?: ReactNode;
}

/** A card for one setting that is on or off. */
export function SwitchPanel({ title, text, setting, children }: SwitchPanelProps) {
  return (
    <Panel
      title={title}
      aside={
        <Switch
          aria-label={title}
          value={setting.on}
          onValueChange={setting.set}
          trackColor={{ true: palette.teal, false: palette.outline }}
        />
      }
    >
      <AppText kind="small" tone="secondary">
        {text}
      </AppText>
      {children}
    </Panel>
  );
}
