/** The supported formats, plus the two drivers that hold intermediate results. */
export const ALLOWED_DRIVERS = [
  'ESRI Shapefile',
  'GPKG',
  'GeoJSON',
  'GeoJSONSeq',
  'GPX',
  'KML',
  'Memory',
];

/**
 * Every other driver of the gdal3.js build, as the value of GDAL_SKIP. GDAL has no
 * allow list, and drivers such as VRT let an uploaded file name other files.
 */
export const SKIPPED_DRIVERS =
  'AAIGrid,ACE2,ADRG,AIG,ARG,AVCBin,AVCE00,AirSAR,BIGGIF,BLX,BMP,BSB,BT,' +
  'BYN,CAD,CALS,CEOS,COASP,COG,COSAR,CPG,CSV,CTG,CTable2,DERIVED,DGN,' +
  'DIMAP,DIPEx,DOQ1,DOQ2,DTED,DXF,ECRGTOC,EDIGEO,EHdr,EIR,ELAS,ENVI,ERS,' +
  'ESAT,ESRIC,ESRIJSON,FAST,FIT,FlatGeobuf,GFF,GIF,GML,GRASSASCIIGrid,' +
  'GRIB,GS7BG,GSAG,GSBG,GSC,GTFS,GTX,GTiff,GXF,GenBin,GeoRSS,Geoconcept,' +
  'HF2,HFA,ILWIS,IRIS,ISCE,ISG,ISIS2,ISIS3,Idrisi,JAXAPALSAR,JDEM,JML,' +
  'JPEG,JSONFG,KMLSUPEROVERLAY,KRO,L1B,LAN,LCP,LOSLAS,LVBAG,Leveller,MAP,' +
  'MBTiles,MEM,MFF,MFF2,MRF,MSGN,MVT,MapInfo File,MapML,NDF,NGSGEOID,NITF,' +
  'NOAA_B,NSIDCbin,NTv2,NWT_GRC,NWT_GRD,ODS,OGR_GMT,OGR_PDS,OGR_SDTS,' +
  'OGR_VRT,OSM,OZI,OpenFileGDB,PAux,PCIDSK,PCRaster,PDF,PDS,PDS4,PGDUMP,' +
  'PMTiles,PNG,PNM,PRF,R,RIK,RMF,ROI_PAC,RPFTOC,RRASTER,RS2,RST,' +
  'Rasterlite,S57,SAFE,SAGA,SAR_CEOS,SDTS,SENTINEL2,SGI,SIGDEM,SNODAS,' +
  'SQLite,SRP,SRTMHGT,STACIT,STACTA,SVG,SXF,Selafin,TGA,TIGER,TIL,TSX,' +
  'Terragen,TopoJSON,UK .NTF,USGSDEM,VDV,VFK,VICAR,VRT,WAsP,WEBP,WMTS,' +
  'XLSX,XPM,XYZ,ZMap,Zarr';
