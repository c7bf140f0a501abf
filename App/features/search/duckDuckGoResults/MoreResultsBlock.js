import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useReader } from '../../reader/ReaderContext';

export const MoreResultsBlock = memo(function MoreResultsBlock({ block }) {
  const { t } = useTranslation();
  const { openLink } = useReader();
  return (
    <Button
      role="link"
      variant="secondary"
      label={t('search.moreResults')}
      onPress={() => openLink(block.href)}
    />
  );
});
