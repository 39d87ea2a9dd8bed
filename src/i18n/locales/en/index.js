import common from './common.json';
import history from './history.json';
import lightDetail from './lightDetail.json';
import lights from './lights.json';
import navigation from './navigation.json';

export const en = {
  common,
  history,
  lightDetail,
  lights,
  navigation,
};
