import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tabs} from '../../components/common/Tabs';
import {FavouriteItems} from '../../components/items/FavouriteItems';
import {CurrentLoans} from '../../components/loans/CurrentLoans';
import {LoanHistory} from '../../components/loans/LoanHistory';
import {WaitlistEntries} from '../../components/loans/WaitlistEntries';
import {useSession} from '../../context/SessionContext';
import type {ScreenProps} from '../../navigation/types';

const TABS = [
  {name: 'current', Content: CurrentLoans},
  {name: 'history', Content: LoanHistory},
  {name: 'favourites', Content: FavouriteItems},
  {name: 'waitlist', Content: WaitlistEntries},
] as const;

export default function MyLoansScreen({
  route,
  navigation,
}: ScreenProps<'MyLoans'>): ReactElement {
  const {t} = useTranslation();
  const {isCardSession} = useSession();
  const tabs = TABS.filter(({name}) => name !== 'favourites' || !isCardSession);
  const selectedTab =
    tabs.find(({name}) => name === route.params?.tab) ?? TABS[0];

  return (
    <GestureHandlerRootView>
      <Tabs
        label={t('loans.titles.MyLoans')}
        options={tabs.map(({name}) => ({
          value: name,
          label: t(`loans.myLoans.tabs.${name}`),
        }))}
        value={selectedTab.name}
        onChange={tab => navigation.setParams({tab})}
      />
      <selectedTab.Content />
    </GestureHandlerRootView>
  );
}
