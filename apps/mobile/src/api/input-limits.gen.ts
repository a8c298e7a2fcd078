// Generated from openapi.yaml by `npm run generate`. Do not edit.
export const INPUT_LIMITS = {
  "ReasonInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "LoginInput": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "RefreshTokenInput": {
    "refreshToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "PasswordChangeInput": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 1000
    },
    "newPassword": {
      "minLength": 10,
      "maxLength": 72
    }
  },
  "PasswordResetInput": {
    "email": {
      "maxLength": 254
    }
  },
  "AccountCodeInput": {
    "code": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "AccountCodeRedemptionInput": {
    "code": {
      "minLength": 1,
      "maxLength": 300
    },
    "password": {
      "minLength": 10,
      "maxLength": 72
    }
  },
  "AccountInput": {
    "email": {
      "maxLength": 254
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "CenterInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "timezone": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "AdministratorInput": {},
  "PremisesInput": {
    "unitCode": {
      "minLength": 1,
      "maxLength": 20
    },
    "floor": {
      "minLength": 1,
      "maxLength": 40
    },
    "areaM2": {
      "minimum": 0.01,
      "maximum": 1000000
    }
  },
  "PartnerInput": {
    "companyName": {
      "minLength": 1,
      "maxLength": 120
    },
    "taxId": {
      "minLength": 1,
      "maxLength": 40
    },
    "contactName": {
      "maxLength": 120
    },
    "contactPhone": {
      "maxLength": 40
    },
    "contactEmail": {
      "maxLength": 254
    }
  },
  "EmployeeInput": {
    "fullName": {
      "minLength": 1,
      "maxLength": 120
    },
    "email": {
      "maxLength": 254
    },
    "position": {
      "maxLength": 80
    },
    "department": {
      "maxLength": 80
    },
    "phone": {
      "maxLength": 40
    }
  },
  "EventInput": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 2000
    },
    "place": {
      "minLength": 1,
      "maxLength": 120
    },
    "capacity": {
      "minimum": 1,
      "maximum": 100000
    }
  },
  "TicketInput": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 2000
    },
    "photoKeys": {
      "maxItems": 5
    }
  },
  "TicketCommentInput": {
    "text": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "TaskInput": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 2000
    }
  },
  "TaskUpdateInput": {
    "notes": {
      "maxLength": 2000
    },
    "photoKeys": {
      "maxItems": 5
    }
  },
  "ChecklistTemplateInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "points": {
      "minItems": 1,
      "maxItems": 200
    }
  },
  "ChecklistInput": {
    "points": {
      "minItems": 1,
      "maxItems": 200
    }
  },
  "ChecklistPointInput": {
    "label": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "PointResultInput": {
    "observation": {
      "maxLength": 2000
    },
    "photoKeys": {
      "maxItems": 5
    }
  },
  "ContractInput": {
    "parties": {
      "maxLength": 2000
    },
    "clauses": {
      "maxLength": 20000
    },
    "documentKeys": {
      "maxItems": 20
    },
    "currency": {
      "minLength": 3,
      "maxLength": 3
    },
    "paymentDay": {
      "minimum": 1,
      "maximum": 28
    },
    "tradeCategory": {
      "maxLength": 120
    },
    "brand": {
      "maxLength": 120
    },
    "openingHours": {
      "maxLength": 500
    }
  },
  "RetrofitInput": {
    "description": {
      "minLength": 1,
      "maxLength": 2000
    },
    "contractor": {
      "maxLength": 120
    },
    "fileKeys": {
      "maxItems": 20
    }
  },
  "InventoryItemInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "sku": {
      "minLength": 1,
      "maxLength": 40
    },
    "unit": {
      "minLength": 1,
      "maxLength": 20
    },
    "location": {
      "maxLength": 120
    }
  },
  "StockMovementInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "ConversationInput": {},
  "MessageInput": {
    "text": {
      "maxLength": 2000
    }
  },
  "ConversationReadInput": {
    "sequence": {
      "minimum": 0
    }
  },
  "NotificationReadInput": {
    "ids": {
      "maxItems": 100
    }
  }
} as const
