import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  CardSlice,
  ListRow,
  Screen,
  Sheet,
  StackHeader,
  useBottomPadding,
} from '../../../libs/components';
import { listLicences, type Licence } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { PAGE_MARGIN } from '../../../libs/styles';

export function LicencesScreen(): ReactElement {
  const { t, isRtl } = useLocale();
  const bottomPadding = useBottomPadding();
  const licences = listLicences();
  const [openLicence, setOpenLicence] = useState<Licence>();
  return (
    <Screen header={<StackHeader title={t('about.licences')} />} hasOwnList>
      <FlashList
        data={licences}
        keyExtractor={licence => licence.name}
        renderItem={({ item, index }) => (
          <CardSlice
            isFirst={index === 0}
            isLast={index === licences.length - 1}
          >
            <ListRow
              title={item.name}
              titleLanguage="en"
              subtitle={item.spdxId}
              onPress={() => setOpenLicence(item)}
            />
          </CardSlice>
        )}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: bottomPadding,
        }}
      />
      {openLicence && (
        <Sheet
          title={openLicence.name}
          subtitle={openLicence.spdxId}
          onClose={() => setOpenLicence(undefined)}
        >
          <AppText
            variant="caption"
            language="en"
            align={isRtl ? 'end' : 'start'}
          >
            {openLicence.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
