/*eslint-disable block-scoped-var, id-length, no-control-regex, no-magic-numbers, no-mixed-operators, no-prototype-builtins, no-redeclare, no-shadow, no-var, sort-vars, default-case, jsdoc/require-param*/
import $protobuf from "protobufjs/light.js";

const $root = ($protobuf.roots["default"] || ($protobuf.roots["default"] = new $protobuf.Root()))
.addJSON({
  "transit_realtime": {
    "nested": {
      "FeedMessage": {
        "edition": "proto2",
        "fields": {
          "header": {
            "rule": "required",
            "type": "FeedHeader",
            "id": 1
          },
          "entity": {
            "rule": "repeated",
            "type": "FeedEntity",
            "id": 2
          }
        }
      },
      "FeedEnvelope": {
        "edition": "proto2",
        "fields": {
          "header": {
            "rule": "required",
            "type": "FeedHeader",
            "id": 1
          },
          "entity": {
            "rule": "repeated",
            "type": "bytes",
            "id": 2
          }
        }
      },
      "FeedHeader": {
        "edition": "proto2",
        "fields": {
          "gtfsRealtimeVersion": {
            "rule": "required",
            "type": "string",
            "id": 1,
            "protoName": "gtfs_realtime_version"
          },
          "incrementality": {
            "type": "Incrementality",
            "id": 2
          },
          "timestamp": {
            "type": "uint64",
            "id": 3
          }
        },
        "nested": {
          "Incrementality": {
            "values": {
              "FULL_DATASET": 0,
              "DIFFERENTIAL": 1
            }
          }
        }
      },
      "FeedEntity": {
        "edition": "proto2",
        "fields": {
          "id": {
            "rule": "required",
            "type": "string",
            "id": 1
          },
          "isDeleted": {
            "type": "bool",
            "id": 2,
            "protoName": "is_deleted"
          },
          "tripUpdate": {
            "type": "TripUpdate",
            "id": 3,
            "protoName": "trip_update"
          },
          "vehicle": {
            "type": "VehiclePosition",
            "id": 4
          },
          "alert": {
            "type": "Alert",
            "id": 5
          }
        }
      },
      "TripDescriptor": {
        "edition": "proto2",
        "fields": {
          "tripId": {
            "type": "string",
            "id": 1,
            "protoName": "trip_id"
          },
          "startTime": {
            "type": "string",
            "id": 2,
            "protoName": "start_time"
          },
          "startDate": {
            "type": "string",
            "id": 3,
            "protoName": "start_date"
          },
          "scheduleRelationship": {
            "type": "ScheduleRelationship",
            "id": 4,
            "protoName": "schedule_relationship"
          },
          "routeId": {
            "type": "string",
            "id": 5,
            "protoName": "route_id"
          },
          "directionId": {
            "type": "uint32",
            "id": 6,
            "protoName": "direction_id"
          }
        },
        "nested": {
          "ScheduleRelationship": {
            "values": {
              "SCHEDULED": 0,
              "ADDED": 1,
              "UNSCHEDULED": 2,
              "CANCELED": 3,
              "REPLACEMENT": 5,
              "DUPLICATED": 6,
              "DELETED": 7,
              "NEW": 8
            }
          }
        }
      },
      "VehicleDescriptor": {
        "edition": "proto2",
        "fields": {
          "id": {
            "type": "string",
            "id": 1
          },
          "label": {
            "type": "string",
            "id": 2
          }
        }
      },
      "TripUpdate": {
        "edition": "proto2",
        "fields": {
          "trip": {
            "rule": "required",
            "type": "TripDescriptor",
            "id": 1
          },
          "stopTimeUpdate": {
            "rule": "repeated",
            "type": "StopTimeUpdate",
            "id": 2,
            "protoName": "stop_time_update"
          },
          "vehicle": {
            "type": "VehicleDescriptor",
            "id": 3
          },
          "timestamp": {
            "type": "uint64",
            "id": 4
          },
          "delay": {
            "type": "int32",
            "id": 5
          },
          "tripProperties": {
            "type": "TripProperties",
            "id": 6,
            "protoName": "trip_properties"
          }
        },
        "nested": {
          "StopTimeEvent": {
            "fields": {
              "delay": {
                "type": "int32",
                "id": 1
              },
              "time": {
                "type": "int64",
                "id": 2
              },
              "uncertainty": {
                "type": "int32",
                "id": 3
              },
              "scheduledTime": {
                "type": "int64",
                "id": 4,
                "protoName": "scheduled_time"
              }
            }
          },
          "StopTimeUpdate": {
            "fields": {
              "stopSequence": {
                "type": "uint32",
                "id": 1,
                "protoName": "stop_sequence"
              },
              "arrival": {
                "type": "StopTimeEvent",
                "id": 2
              },
              "departure": {
                "type": "StopTimeEvent",
                "id": 3
              },
              "stopId": {
                "type": "string",
                "id": 4,
                "protoName": "stop_id"
              },
              "scheduleRelationship": {
                "type": "ScheduleRelationship",
                "id": 5,
                "protoName": "schedule_relationship"
              },
              "stopTimeProperties": {
                "type": "StopTimeProperties",
                "id": 6,
                "protoName": "stop_time_properties"
              }
            },
            "nested": {
              "ScheduleRelationship": {
                "values": {
                  "SCHEDULED": 0,
                  "SKIPPED": 1,
                  "NO_DATA": 2,
                  "UNSCHEDULED": 3
                }
              },
              "StopTimeProperties": {
                "fields": {
                  "assignedStopId": {
                    "type": "string",
                    "id": 1,
                    "protoName": "assigned_stop_id"
                  },
                  "stopHeadsign": {
                    "type": "string",
                    "id": 2,
                    "protoName": "stop_headsign"
                  },
                  "pickupType": {
                    "type": "DropOffPickupType",
                    "id": 3,
                    "protoName": "pickup_type"
                  },
                  "dropOffType": {
                    "type": "DropOffPickupType",
                    "id": 4,
                    "protoName": "drop_off_type"
                  }
                },
                "nested": {
                  "DropOffPickupType": {
                    "values": {
                      "REGULAR": 0,
                      "NONE": 1,
                      "PHONE_AGENCY": 2,
                      "COORDINATE_WITH_DRIVER": 3
                    }
                  }
                }
              }
            }
          },
          "TripProperties": {
            "fields": {
              "tripId": {
                "type": "string",
                "id": 1,
                "protoName": "trip_id"
              },
              "startDate": {
                "type": "string",
                "id": 2,
                "protoName": "start_date"
              },
              "startTime": {
                "type": "string",
                "id": 3,
                "protoName": "start_time"
              },
              "tripHeadsign": {
                "type": "string",
                "id": 5,
                "protoName": "trip_headsign"
              }
            }
          }
        }
      },
      "Position": {
        "edition": "proto2",
        "fields": {
          "latitude": {
            "rule": "required",
            "type": "float",
            "id": 1
          },
          "longitude": {
            "rule": "required",
            "type": "float",
            "id": 2
          },
          "bearing": {
            "type": "float",
            "id": 3
          }
        }
      },
      "VehiclePosition": {
        "edition": "proto2",
        "fields": {
          "trip": {
            "type": "TripDescriptor",
            "id": 1
          },
          "position": {
            "type": "Position",
            "id": 2
          },
          "currentStopSequence": {
            "type": "uint32",
            "id": 3,
            "protoName": "current_stop_sequence"
          },
          "currentStatus": {
            "type": "VehicleStopStatus",
            "id": 4,
            "protoName": "current_status",
            "options": {
              "default": "IN_TRANSIT_TO"
            }
          },
          "timestamp": {
            "type": "uint64",
            "id": 5
          },
          "stopId": {
            "type": "string",
            "id": 7,
            "protoName": "stop_id"
          },
          "vehicle": {
            "type": "VehicleDescriptor",
            "id": 8
          },
          "occupancyStatus": {
            "type": "OccupancyStatus",
            "id": 9,
            "protoName": "occupancy_status"
          }
        },
        "nested": {
          "VehicleStopStatus": {
            "values": {
              "INCOMING_AT": 0,
              "STOPPED_AT": 1,
              "IN_TRANSIT_TO": 2
            }
          },
          "OccupancyStatus": {
            "values": {
              "EMPTY": 0,
              "MANY_SEATS_AVAILABLE": 1,
              "FEW_SEATS_AVAILABLE": 2,
              "STANDING_ROOM_ONLY": 3,
              "CRUSHED_STANDING_ROOM_ONLY": 4,
              "FULL": 5,
              "NOT_ACCEPTING_PASSENGERS": 6,
              "NO_DATA_AVAILABLE": 7,
              "NOT_BOARDABLE": 8
            }
          }
        }
      },
      "TimeRange": {
        "edition": "proto2",
        "fields": {
          "start": {
            "type": "uint64",
            "id": 1
          },
          "end": {
            "type": "uint64",
            "id": 2
          }
        }
      },
      "EntitySelector": {
        "edition": "proto2",
        "fields": {
          "agencyId": {
            "type": "string",
            "id": 1,
            "protoName": "agency_id"
          },
          "routeId": {
            "type": "string",
            "id": 2,
            "protoName": "route_id"
          },
          "routeType": {
            "type": "int32",
            "id": 3,
            "protoName": "route_type"
          },
          "trip": {
            "type": "TripDescriptor",
            "id": 4
          },
          "stopId": {
            "type": "string",
            "id": 5,
            "protoName": "stop_id"
          },
          "directionId": {
            "type": "uint32",
            "id": 6,
            "protoName": "direction_id"
          }
        }
      },
      "TranslatedString": {
        "edition": "proto2",
        "fields": {
          "translation": {
            "rule": "repeated",
            "type": "Translation",
            "id": 1
          }
        },
        "nested": {
          "Translation": {
            "fields": {
              "text": {
                "rule": "required",
                "type": "string",
                "id": 1
              },
              "language": {
                "type": "string",
                "id": 2
              }
            }
          }
        }
      },
      "Alert": {
        "edition": "proto2",
        "fields": {
          "activePeriod": {
            "rule": "repeated",
            "type": "TimeRange",
            "id": 1,
            "protoName": "active_period"
          },
          "communicationPeriod": {
            "rule": "repeated",
            "type": "TimeRange",
            "id": 2,
            "protoName": "communication_period"
          },
          "impactPeriod": {
            "rule": "repeated",
            "type": "TimeRange",
            "id": 3,
            "protoName": "impact_period"
          },
          "informedEntity": {
            "rule": "repeated",
            "type": "EntitySelector",
            "id": 5,
            "protoName": "informed_entity"
          },
          "cause": {
            "type": "Cause",
            "id": 6
          },
          "effect": {
            "type": "Effect",
            "id": 7,
            "options": {
              "default": "UNKNOWN_EFFECT"
            }
          },
          "url": {
            "type": "TranslatedString",
            "id": 8
          },
          "headerText": {
            "type": "TranslatedString",
            "id": 10,
            "protoName": "header_text"
          },
          "descriptionText": {
            "type": "TranslatedString",
            "id": 11,
            "protoName": "description_text"
          },
          "severityLevel": {
            "type": "SeverityLevel",
            "id": 14,
            "protoName": "severity_level"
          }
        },
        "nested": {
          "Cause": {
            "values": {
              "UNKNOWN_CAUSE": 1,
              "OTHER_CAUSE": 2,
              "TECHNICAL_PROBLEM": 3,
              "STRIKE": 4,
              "DEMONSTRATION": 5,
              "ACCIDENT": 6,
              "HOLIDAY": 7,
              "WEATHER": 8,
              "MAINTENANCE": 9,
              "CONSTRUCTION": 10,
              "POLICE_ACTIVITY": 11,
              "MEDICAL_EMERGENCY": 12,
              "SPECIAL_EVENT": 13
            }
          },
          "Effect": {
            "values": {
              "NO_SERVICE": 1,
              "REDUCED_SERVICE": 2,
              "SIGNIFICANT_DELAYS": 3,
              "DETOUR": 4,
              "ADDITIONAL_SERVICE": 5,
              "MODIFIED_SERVICE": 6,
              "OTHER_EFFECT": 7,
              "UNKNOWN_EFFECT": 8,
              "STOP_MOVED": 9,
              "NO_EFFECT": 10,
              "ACCESSIBILITY_ISSUE": 11
            }
          },
          "SeverityLevel": {
            "values": {
              "UNKNOWN_SEVERITY": 1,
              "INFO": 2,
              "WARNING": 3,
              "SEVERE": 4
            }
          }
        }
      }
    }
  }
});
export const transit_realtime = $root.get("transit_realtime");

export {
  /**
   * Reflected root namespace.
   * @type {$protobuf.Root}
   */
  $root as default
};
