import { useTranslation } from 'react-i18next';

import { FactList } from '../common/FactList';

/** What the owner agrees to. */
export function ConsentFacts() {
  const { t } = useTranslation();
  const facts = [
    { icon: 'cloud', title: t('consent.cloudTitle'), body: t('consent.cloudBody') },
    { icon: 'users', title: t('consent.tellTitle'), body: t('consent.tellBody') },
    { icon: 'alert-circle', title: t('consent.accuracyTitle'), body: t('consent.accuracyBody') },
  ];
  return <FactList facts={facts} />;
}
