import airports from './airports.json';
import common from './common.json';
import datePicker from './datePicker.json';
import errors from './errors.json';
import history from './history.json';
import lightDetail from './lightDetail.json';
import lights from './lights.json';
import map from './map.json';
import navigation from './navigation.json';
import records from './records.json';
import scanQr from './scanQr.json';
import signIn from './signIn.json';

export const en = {
  airports,
  common,
  datePicker,
  errors,
  history,
  lightDetail,
  lights,
  map,
  navigation,
  records,
  scanQr,
  signIn,
};
