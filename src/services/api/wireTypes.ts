import type { ApiSchemas } from '../../types/apiSchemas';
import type { Geometry } from '../../types/domain';

export type Address = ApiSchemas['AddressResult'];
export type AttachmentUploadResult = ApiSchemas['AttachmentResponse'];
export type Basemap = ApiSchemas['BasemapResponse'];
export type BasemapZoomLevel = ApiSchemas['ZoomLevelSummary'];
export type DeviceReport = ApiSchemas['DeviceReportRequest'];
export type ErrorBody = ApiSchemas['ErrorBody'] & Partial<ApiSchemas['ConflictBody']>;
export type ObjectPage = ApiSchemas['ObjectPage'];
export type ObjectWrite = Omit<ApiSchemas['ObjectWriteRequest'], 'geometry'> & { geometry: Geometry };
export type ObjectWriteResult = ApiSchemas['ObjectWriteResponse'];
export type ProjectSchema = ApiSchemas['SchemaResponse'];
export type RelationWrite = ApiSchemas['RelationRequest'];
export type ServerRelation = ApiSchemas['ServerRelation'];
export type Session = ApiSchemas['SessionResponse'];
