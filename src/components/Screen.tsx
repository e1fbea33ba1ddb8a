import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { defineStyles, GUTTER, space } from '@/theme';

import { CollapsingHeader, useScrollOffset } from './CollapsingHeader';
import { HEADER_HEIGHT, ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface TitleProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** A tab has no back button, so its large title shares a line with `action`. */
  isTab?: boolean;
}

interface ScreenProps extends TitleProps {
  /** Stays above the keyboard. It holds a form's main button. */
  footer?: ReactNode;
}

function TitleHeader({ title, action, isTab, offset }: TitleProps & { offset: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  return (
    <CollapsingHeader
      title={title}
      action={action}
      hasBackButton={!isTab}
      offset={offset}
      style={isTab && styles.floatingHeader}
    />
  );
}

function LargeTitle({ title, subtitle, isTab }: TitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.largeTitle, isTab && styles.tabTitle]}>
      <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** A scrolling screen with a large title that collapses. Its children are spaced evenly. */
export function Screen({ children, footer, ...titleProps }: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles();
  const [offset, handleScroll] = useScrollOffset();
  return (
    <ScreenFrame footer={footer}>
      <TitleHeader {...titleProps} offset={offset} />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.stack]}
      >
        <LargeTitle {...titleProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends ScreenProps {
  list: Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'onScroll'>;
  /** Goes between the title and the items. */
  header?: ReactNode;
}

/** A Screen whose content is a virtualized list. */
export function ListScreen<Item>({ list, header, footer, ...titleProps }: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const [offset, handleScroll] = useScrollOffset();
  return (
    <ScreenFrame footer={footer}>
      <TitleHeader {...titleProps} offset={offset} />
      <FlashList
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <LargeTitle {...titleProps} />
            {header}
          </View>
        }
        {...list}
      />
    </ScreenFrame>
  );
}

function ItemGap(): ReactNode {
  return <View style={useStyles().itemGap} />;
}

const useStyles = defineStyles(() => ({
  floatingHeader: { zIndex: 1, marginBottom: -HEADER_HEIGHT, pointerEvents: 'box-none' },
  largeTitle: { paddingBottom: space.xs },
  tabTitle: { paddingTop: 10 },
  subtitle: { fontSize: 13, lineHeight: 18 },
  content: { paddingHorizontal: GUTTER, paddingBottom: space.xl },
  stack: { flexGrow: 1, gap: space.md },
  listHeader: { gap: space.md, paddingBottom: space.md },
  itemGap: { height: space.sm + 2 },
}));
