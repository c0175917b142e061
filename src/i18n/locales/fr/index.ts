import type { en } from '../en'
import common from './common.json'
import errors from './errors.json'
import format from './format.json'
import inputs from './inputs.json'
import library from './library.json'
import recorder from './recorder.json'
import settings from './settings.json'

export const fr: typeof en = {
  common,
  errors,
  format,
  inputs,
  library,
  recorder,
  settings,
}
