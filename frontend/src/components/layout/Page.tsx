import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShort } from '../../hooks/useIsShort';
import { useIsWide } from '../../hooks/useIsWide';
import { IconButton } from '../buttons/IconButton';
import { ClearOfToasts } from '../feedback/ClearOfToasts';
import { AppText, TextScaleLimit } from '../text/AppText';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { Column, Row } from './Stack';

const TITLE_SCALE = 1.2;

interface Props extends Omit<PageFrameProps, 'header' | 'isAboveTabs'> {
  title: string;
  subtitle?: string;
  /** At the top right. */
  actions?: ReactNode;
  /** Filters and switches, which stay under the title where there is room. */
  controls?: ReactNode;
}

/** A screen of a navigator: titled, and with a way back unless it is a tab. */
export function Page({
  title,
  subtitle,
  actions,
  controls,
  children,
  ...frame
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  const controlsScroll = useIsShort() && frame.scrolls !== false;
  const header = (
    <>
      <TextScaleLimit value={TITLE_SCALE}>
        <Row gap="sm">
          {!isTab && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Column gap="none" grow>
            <AppText variant={isTab ? 'title' : 'heading'} level={1} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="small" tone="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </Column>
          {actions && <ClearOfToasts>{actions}</ClearOfToasts>}
        </Row>
      </TextScaleLimit>
      {!controlsScroll && controls}
    </>
  );
  return (
    <PageFrame header={header} isAboveTabs={isTab && !isWide} {...frame}>
      {controlsScroll && controls && <Column gap="sm">{controls}</Column>}
      {children}
    </PageFrame>
  );
}
