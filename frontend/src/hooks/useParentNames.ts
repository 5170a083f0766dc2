import { useTranslation } from 'react-i18next';
import { useAccountStore } from '../store/accountStore';
import { useParents } from './data';

/** How the signed-in parent reads a parent's name, their own too. */
export function useParentNames(): (userId: string) => string {
  const { t } = useTranslation();
  const parents = useParents();
  const ownId = useAccountStore(({ parent }) => parent?.userId);
  return (userId) => {
    const name = parents.find((parent) => parent.userId === userId)?.displayName;
    if (userId !== ownId) return name || t('settings.family.other');
    return name ? t('settings.family.youNamed', { name }) : t('settings.family.you');
  };
}
