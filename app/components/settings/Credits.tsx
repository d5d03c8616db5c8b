import {CREDITS, type CreditName} from '@lopin/domain/credits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import Card from '../../ui/Card';
import LinkText from '../../ui/LinkText';
import Text from '../../ui/Text';

const Credits = () => {
  const {t} = useTranslation('legal', {keyPrefix: 'credits'});
  return (
    <>
      <Banner message={t('notAffiliated')} />
      {Object.entries(CREDITS).map(([source, credit]) => (
        <Card key={source} style={styles.card}>
          <Text variant="strong" role="heading">
            {t(`sources.${source as CreditName}`)}
          </Text>
          <Text variant="small" color="muted">
            {credit.name}
          </Text>
          <View style={styles.links}>
            <LinkText label={t('source')} url={credit.url} />
            <LinkText label={credit.licence} url={credit.licenceUrl} />
          </View>
        </Card>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: space.xs},
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl},
});

export default Credits;
