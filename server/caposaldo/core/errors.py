"""The catalogue of coded errors. The API returns them as JSON, and the command line prints their reason."""

from typing import Literal

ErrorCode = Literal[
    "unauthenticated",
    "licence",
    "leadRoleRequired",
    "notFound",
    "methodNotAllowed",
    "conflict",
    "concurrentWrite",
    "bodyTooLarge",
    "attachmentTooLarge",
    "invalidRequest",
    "layerMismatch",
    "geometryTypeMismatch",
    "invalidCoordinate",
    "tooFewVertices",
    "tooManyVertices",
    "unclosedRing",
    "selfIntersection",
    "invalidHole",
    "unknownField",
    "required",
    "invalidType",
    "notInteger",
    "belowMinimum",
    "aboveMaximum",
    "tooLong",
    "invalidCharacter",
    "invalidDate",
    "invalidChoice",
    "tooManyAttachments",
    "invalidImage",
    "imageTooLarge",
    "checksumMismatch",
    "selfRelation",
    "relationNotAllowed",
    "internal",
    "unavailable",
]
ErrorParam = str | int | float | None

_CATALOGUE: dict[ErrorCode, tuple[int, str]] = {
    "unauthenticated": (401, "authentication failed: {cause}"),
    "licence": (403, "no active licence: {cause}"),
    "leadRoleRequired": (403, "role {role} cannot read the team's sync status; role lead is required"),
    "notFound": (404, "{resource} {id} not found"),
    "methodNotAllowed": (405, "method {method} is not allowed for {path}"),
    "conflict": (409, "baseVersion {baseVersion} cannot replace serverVersion {serverVersion} of object {objectId}"),
    "bodyTooLarge": (413, "request body exceeds {maxBytes} bytes"),
    "attachmentTooLarge": (413, "file exceeds {maxBytes} bytes"),
    "invalidRequest": (422, "{cause}"),
    "layerMismatch": (422, "object {objectId} belongs to layer {actual}, not to layerId {layerId}"),
    "geometryTypeMismatch": (422, "geometry type {actual} does not match the layer's type {expected}"),
    "invalidCoordinate": (422, "a coordinate is outside longitude -180..180 or latitude -90..90"),
    "tooFewVertices": (422, "geometry has fewer than {min} distinct vertices"),
    "tooManyVertices": (422, "vertex count {count} exceeds {max}"),
    "unclosedRing": (422, "a polygon ring does not end at its first vertex"),
    "selfIntersection": (422, "a polygon ring crosses or touches itself: {cause}"),
    "invalidHole": (422, "a polygon hole is not inside the outer ring, or overlaps another hole: {cause}"),
    "unknownField": (422, "field {field!r} is not in the layer's schema"),
    "required": (422, "field {field} is required"),
    "invalidType": (422, "value {value} of field {field} is not of type {type}"),
    "notInteger": (422, "value {value} of field {field} is not a whole number between -(2^53 - 1) and 2^53 - 1"),
    "belowMinimum": (422, "value {value} of field {field} is below the minimum {min}"),
    "aboveMaximum": (422, "value {value} of field {field} is above the maximum {max}"),
    "tooLong": (422, "length {length} of field {field} exceeds maxLength {maxLength}"),
    "invalidCharacter": (422, "field {field} contains a NUL character or an unpaired surrogate"),
    "invalidDate": (422, "value {value} of field {field} is not a calendar date in the form YYYY-MM-DD"),
    "invalidChoice": (422, "value {value} of field {field} is not one of: {options}"),
    "tooManyAttachments": (422, "attachment count {count} exceeds {max}"),
    "invalidImage": (422, "file is not a complete JPEG or PNG image"),
    "imageTooLarge": (422, "image exceeds {maxPixels} pixels"),
    "checksumMismatch": (422, "SHA-256 {actual} of the file does not match the expected {expected}"),
    "selfRelation": (422, "object {objectId} cannot be related to itself"),
    "relationNotAllowed": (422, "layer {toLayerId} is not in the relationTargets of layer {fromLayerId}"),
    "concurrentWrite": (503, "an object of layer {layerId} changed during the write; nothing was written, try again"),
    "internal": (500, "unexpected server error"),
    "unavailable": (503, "{dependency} is unavailable"),
}


class CodedError(Exception):
    """An expected failure. `params` fill the catalogue's reason, and the app's translation of `code`."""

    def __init__(self, code: ErrorCode, **params: ErrorParam) -> None:
        self.code = code
        self.params = params
        self.status_code, template = _CATALOGUE[code]
        self.reason = template.format(**params)
        super().__init__(self.reason)


class NotFoundError(CodedError):
    """Also raised for a resource that the caller may not access, so that its existence stays private."""

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__("notFound", resource=resource, id=str(resource_id))


class InputError(CodedError):
    """An invalid parameter, file or setting. `cause` is the whole message."""

    def __init__(self, cause: str) -> None:
        super().__init__("invalidRequest", cause=cause)
