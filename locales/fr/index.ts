import { activation } from './activation';
import { atms } from './atms';
import { auth } from './auth';
import { card } from './card';
import { common } from './common';
import { connection } from './connection';
import { dates } from './dates';
import { disputes } from './disputes';
import { earnings } from './earnings';
import { errors } from './errors';
import { home } from './home';
import { insights } from './insights';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { pay } from './pay';
import { paySettings } from './paySettings';
import { requests } from './requests';
import { rewards } from './rewards';
import { security } from './security';
import { settings } from './settings';
import { signUp } from './signUp';
import { statements } from './statements';
import { support } from './support';
import { transactions } from './transactions';
import { transfers } from './transfers';

export const fr = {
  activation,
  atms,
  auth,
  card,
  common,
  connection,
  dates,
  disputes,
  earnings,
  errors,
  home,
  insights,
  navigation,
  notifications,
  pay,
  paySettings,
  requests,
  rewards,
  security,
  settings,
  signUp,
  statements,
  support,
  transactions,
  transfers,
};
