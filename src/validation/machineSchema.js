import Joi from "joi";
import { FIELD_LIMITS, STATUSES } from "@/constants/machine";
import { foldText } from "@/utils/textFolding";
import { getFieldLength } from "./machineFields";

// Joi's own `max` counts UTF-16 units, which would halve the limit for emoji.
function createTextSchema(fieldName) {
  return Joi.string().custom((text, helpers) => {
    const excessLength = getFieldLength(fieldName, text) - FIELD_LIMITS[fieldName];
    return excessLength > 0 ? helpers.error("string.max", { excessLength }) : text;
  });
}

function rejectInvisibleText(text, helpers) {
  return foldText(text) === "" ? helpers.error("string.empty") : text;
}

const machineSchema = Joi.object({
  label: createTextSchema("label").custom(rejectInvisibleText).required(),
  status: Joi.valid(...STATUSES).required(),
  spot: createTextSchema("spot").allow(""),
  note: createTextSchema("note").allow(""),
});

/** Maps each invalid field of `values` to `{ code: "required" }` or `{ code: "tooLong", count }`. */
export function getMachineErrors(values) {
  const { error } = machineSchema.validate(values, { abortEarly: false });
  return Object.fromEntries(
    (error?.details ?? []).map(({ type, context }) => [
      context.key,
      type === "string.max"
        ? { code: "tooLong", count: context.excessLength }
        : { code: "required" },
    ]),
  );
}
