import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { ActionButton } from '../buttons/ActionButton';
import { Page } from './Page';

interface Props {
  title: string;
  subtitle?: string;
  submit: Action<[]>;
  children: ReactNode;
}

export function EditorPage({ submit, ...page }: Props): ReactElement {
  const { t } = useTranslation();
  return <Page {...page} footer={<ActionButton label={t('common.save')} action={submit} />} />;
}
