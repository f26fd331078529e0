import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton, type PushButtonProps } from '@/components/buttons/PushButton';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { radius, space, tones } from '@/styles/tokens';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: PushButtonProps;
}

export function EmptyNotice({ icon, title, text, action }: EmptyNoticeProps) {
  return (
    <View style={styles.notice}>
      <View style={styles.disc}>
        <Icon name={icon} size="xl" />
      </View>
      <AppText kind="heading" centred>
        {title}
      </AppText>
      {text ? (
        <AppText tone="secondary" centred>
          {text}
        </AppText>
      ) : null}
      {action && (
        <ButtonRow>
          <PushButton {...action} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
  disc: { padding: space.xl, borderRadius: radius.round, backgroundColor: tones.teal.tint },
});
