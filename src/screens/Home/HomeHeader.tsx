import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppText,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation, useSetting } from '../../../libs/redux';
import { PAGE_MARGIN } from '../../../libs/styles';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { t, getPlaceName } = useLocale();
  const place = getPlaceName(useActiveLocation());
  const isAutomatic = useSetting('locationMode') === 'auto';
  return (
    <Row
      gap={10}
      style={{ paddingHorizontal: PAGE_MARGIN, paddingVertical: 6 }}
    >
      <Touchable
        label={t('home.changeLocation', { place })}
        onPress={() => navigation.navigate('Location')}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 }}
      >
        <Icon
          name={isAutomatic ? 'crosshairs-gps' : 'map-marker'}
          size={24}
          color="accent"
        />
        <AppText variant="heading" maxFontScale={1.3} numberOfLines={1}>
          {place}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <IconButton
        icon="timetable"
        background="surface"
        label={t('timetable.title')}
        onPress={() => navigation.navigate('Timetable')}
      />
      <IconButton
        icon="bell-outline"
        background="surface"
        label={t('alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </Row>
  );
}
