import { StyleSheet } from 'react-native';

import type { SenderKind } from '../../../domain/model/message';
import { AppText, type AppTextProps } from '../common/AppText';
import { READER_SIZES } from './chatAppearance';

interface MessageTextProps extends Pick<AppTextProps, 'color' | 'children'> {
  readerKind: SenderKind;
  isEmphasized?: boolean;
}

export function MessageText({ readerKind, isEmphasized = false, ...textProps }: MessageTextProps) {
  return (
    <AppText
      variant={READER_SIZES[readerKind].message}
      style={!isEmphasized && styles.regular}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ regular: { fontWeight: '400' } });
