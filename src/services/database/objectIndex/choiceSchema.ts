import { buildCenter, buildClusterUpdate, IS_OLD_LAYER_INDEXED, type TriggerRow } from './clusterSchema';

/** Returns the `choice` under which the objects that have `option` in the field `fieldKey` are indexed. */
export function formatChoice(fieldKey: string, option: string): string {
  return `${fieldKey}=${option}`;
}

/** Returns the SQL of `formatChoice` for an `objects` row and a `choice_fields` row; null if the field is unset. */
function buildChoice(objectRow: string, fieldRow: string): string {
  return `${fieldRow}.field_key || '=' || (${objectRow}.attributes ->> ('$."' || ${fieldRow}.field_key || '"'))`;
}

/** `source` provides whichever of the two rows is not the trigger's own. */
function buildChoiceInsert(objectRow: string, fieldRow: string, source: string, condition = 'true'): string {
  const choice = buildChoice(objectRow, fieldRow);
  const { longitude, latitude } = buildCenter(objectRow);
  return `
    INSERT INTO object_choices
    SELECT ${objectRow}.layer_id, ${choice}, ${objectRow}.cell_code, ${objectRow}.row_id, ${objectRow}.size_level,
      ${longitude}, ${latitude}
    FROM ${source} WHERE ${objectRow}.layer_id = ${fieldRow}.layer_id AND ${choice} IS NOT NULL AND ${condition};`;
}

function buildChoiceClusterUpdate(row: TriggerRow): string {
  return buildClusterUpdate(row, {
    choice: `${row}.choice`,
    longitude: `${row}.longitude`,
    latitude: `${row}.latitude`,
  });
}

/** For a trigger on `objects`. */
export const ADD_NEW_CHOICES = buildChoiceInsert('NEW', 'field', 'choice_fields AS field');

/** For a trigger on `objects`. */
export const REMOVE_OLD_CHOICES = `
  DELETE FROM object_choices
  WHERE layer_id = OLD.layer_id AND cell_code = OLD.cell_code AND row_id = OLD.row_id
    AND choice IN (SELECT ${buildChoice('OLD', 'field')} FROM choice_fields AS field WHERE field.layer_id = OLD.layer_id);`;

const ADD_CHOICE_FIELDS = `
  INSERT INTO choice_fields
  SELECT NEW.id, value ->> 'key' FROM json_each(NEW.definition, '$.fields') WHERE value ->> 'type' = 'choice'
  ON CONFLICT DO NOTHING;`;

/**
 * The spatial index of the objects that have each option of a choice field. A pull can bring a value before the schema
 * that declares its field, so a new field indexes the objects that are already stored. A field is never unlisted.
 */
export const CHOICE_SCHEMA = `
  CREATE TABLE choice_fields (
    layer_id TEXT NOT NULL,
    field_key TEXT NOT NULL,
    PRIMARY KEY (layer_id, field_key)
  ) WITHOUT ROWID;

  CREATE TABLE object_choices (
    layer_id TEXT NOT NULL,
    choice TEXT NOT NULL,
    cell_code INTEGER NOT NULL,
    row_id INTEGER NOT NULL,
    size_level INTEGER,
    longitude REAL NOT NULL,
    latitude REAL NOT NULL,
    PRIMARY KEY (layer_id, choice, cell_code, row_id)
  ) WITHOUT ROWID;
  CREATE INDEX shape_choices_by_cell ON object_choices (layer_id, choice, size_level, cell_code)
  WHERE size_level IS NOT NULL;

  CREATE TRIGGER list_fields_of_inserted_layer AFTER INSERT ON layers BEGIN ${ADD_CHOICE_FIELDS} END;
  CREATE TRIGGER list_fields_of_updated_layer AFTER UPDATE ON layers BEGIN ${ADD_CHOICE_FIELDS} END;

  CREATE TRIGGER index_inserted_choice_field AFTER INSERT ON choice_fields
  BEGIN ${buildChoiceInsert('o', 'NEW', 'objects AS o', "o.sync_state <> 'deleted'")} END;

  CREATE TRIGGER count_inserted_choice AFTER INSERT ON object_choices BEGIN ${buildChoiceClusterUpdate('NEW')} END;
  CREATE TRIGGER uncount_deleted_choice AFTER DELETE ON object_choices WHEN ${IS_OLD_LAYER_INDEXED}
  BEGIN ${buildChoiceClusterUpdate('OLD')} END;`;
