import airportHistory from './airportHistory.json';
import airports from './airports.json';
import auditPack from './auditPack.json';
import camera from './camera.json';
import common from './common.json';
import crash from './crash.json';
import datePicker from './datePicker.json';
import errors from './errors.json';
import faults from './faults.json';
import history from './history.json';
import lightDetail from './lightDetail.json';
import lightList from './lightList.json';
import lights from './lights.json';
import map from './map.json';
import navigation from './navigation.json';
import objectives from './objectives.json';
import overview from './overview.json';
import photos from './photos.json';
import records from './records.json';
import round from './round.json';
import scanQr from './scanQr.json';
import scanTag from './scanTag.json';
import settings from './settings.json';
import shiftSummary from './shiftSummary.json';
import signIn from './signIn.json';
import syncStatus from './syncStatus.json';
import torqueRun from './torqueRun.json';

export const en = {
  airportHistory,
  airports,
  auditPack,
  camera,
  common,
  crash,
  datePicker,
  errors,
  faults,
  history,
  lightDetail,
  lightList,
  lights,
  map,
  navigation,
  objectives,
  overview,
  photos,
  records,
  round,
  scanQr,
  scanTag,
  settings,
  shiftSummary,
  signIn,
  syncStatus,
  torqueRun,
};
