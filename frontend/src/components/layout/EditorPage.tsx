import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '../../hooks/useEditor';
import { ActionButton } from '../buttons/ActionButton';
import { NotFoundPage } from '../feedback/NotFoundPage';
import { Page } from './Page';

/** What has been deleted under an open form: its own row, or the child whom it is about. */
export type Gone = 'row' | 'child' | undefined;

export function whatIsGone(child: object | undefined, rowId?: string, row?: object): Gone {
  if (!child) return 'child';
  return rowId && !row ? 'row' : undefined;
}

interface Props {
  title: string;
  subtitle?: string;
  editor: Pick<Editor<never>, 'submit' | 'isDirty'>;
  gone?: Gone;
  children: ReactNode;
}

export function EditorPage({ editor: { submit, isDirty }, gone, ...page }: Props): ReactElement {
  const { t } = useTranslation();
  if (gone && !isDirty) return <NotFoundPage />;
  const hasOtherFailure = submit.failure !== null && submit.failure !== t('failure.not_found');
  const failure = gone && !hasOtherFailure ? t(`gone.whileEditing.${gone}`) : submit.failure;
  return (
    <Page
      {...page}
      footer={<ActionButton label={t('common.save')} action={{ ...submit, failure }} />}
    />
  );
}
