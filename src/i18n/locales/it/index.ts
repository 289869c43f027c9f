import auth from './auth';
import common from './common';
import conflicts from './conflicts';
import download from './download';
import drawing from './drawing';
import errors from './errors';
import form from './form';
import map from './map';
import objects from './objects';
import photos from './photos';
import projects from './projects';
import relations from './relations';
import search from './search';
import settings from './settings';
import sync from './sync';
import team from './team';
import tools from './tools';

export default {
  auth,
  common,
  conflicts,
  download,
  drawing,
  errors,
  form,
  map,
  objects,
  photos,
  projects,
  relations,
  search,
  settings,
  sync,
  team,
  tools,
};
