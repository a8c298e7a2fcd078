package server

import (
	"net/http"

	"loggia/api/internal/accounts"
	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/checklists"
	"loggia/api/internal/contracts"
	"loggia/api/internal/employees"
	"loggia/api/internal/events"
	"loggia/api/internal/home"
	"loggia/api/internal/inventory"
	"loggia/api/internal/media"
	"loggia/api/internal/messaging"
	"loggia/api/internal/notifications"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/mail"
	"loggia/api/internal/platform/realtime"
	"loggia/api/internal/tickets"
)

// The aliases give the embedded handlers distinct field names.
type (
	accountsHandler      = accounts.Handler
	centersHandler       = centers.Handler
	employeesHandler     = employees.Handler
	partnersHandler      = partners.Handler
	authHandler          = auth.Handler
	eventsHandler        = events.Handler
	ticketsHandler       = tickets.Handler
	homeHandler          = home.Handler
	checklistsHandler    = checklists.Handler
	contractsHandler     = contracts.Handler
	inventoryHandler     = inventory.Handler
	notificationsHandler = notifications.Handler
	messagingHandler     = messaging.Handler
)

// apiHandler implements the generated interface with the promoted methods of the feature handlers.
type apiHandler struct {
	*authHandler
	*accountsHandler
	*centersHandler
	*employeesHandler
	*partnersHandler
	*eventsHandler
	*ticketsHandler
	*homeHandler
	*checklistsHandler
	*contractsHandler
	*inventoryHandler
	*notificationsHandler
	*messagingHandler
}

// wireApplication constructs every service and handler.
func wireApplication(deps Dependencies) application {
	hub := realtime.NewHub(deps.Redis, deps.RedisNamespace, deps.Clock, deps.Logger)
	outbox := mail.NewOutbox(deps.DB, deps.Clock, deps.Jobs, deps.MailSender, deps.Logger)
	notificationService := notifications.NewService(deps.DB, deps.Clock, hub, outbox, deps.Config.PublicURL)
	messagingService := messaging.NewService(deps.DB, deps.Clock, hub, deps.Jobs, notificationService)
	socketHandler := messaging.SocketHandler{Service: messagingService, Logger: deps.Logger, BuildProblem: buildProblem, IsOriginAllowed: deps.IsOriginAllowed}
	authService := auth.NewService(deps.DB, deps.Clock, deps.Config.JWTSecret)
	eventService := events.NewService(deps.DB, deps.Clock, notificationService)
	ticketService := tickets.NewService(deps.DB, deps.Clock, deps.Jobs, notificationService)
	checklistService := checklists.NewService(deps.DB, deps.Clock, notificationService)
	contractService := contracts.NewService(deps.DB, deps.Clock, deps.Jobs, notificationService)
	inventoryService := inventory.NewService(deps.DB, notificationService)
	mediaHandler := media.NewHandler(media.NewService(deps.DB, deps.Bucket, media.ReadChecks{
		tickets.TicketRecordType:     ticketService.CanReadTicket,
		tickets.TaskRecordType:       ticketService.CanReadTask,
		checklists.PointRecordType:   checklistService.CanReadPoint,
		contracts.ContractRecordType: contractService.CanReadContractDocuments,
		contracts.RetrofitRecordType: contractService.CanReadRetrofitFiles,
		messaging.MediaRecordType:    messagingService.CanReadConversation,
	}))
	accountService := accounts.NewService(deps.DB, deps.Clock, accounts.Dependencies{
		Auth:              authService,
		Outbox:            outbox,
		PublicURL:         deps.Config.PublicURL,
		StaffRecords:      employees.StaffRecords{},
		DeactivationHooks: []accounts.DeactivationHook{ticketService.ReleaseUserWork, checklistService.ReleaseUserWork, hub.CloseUserSockets},
	})
	accountHandler := accounts.NewHandler(accountService)
	partnerService := partners.NewService(deps.DB, accountService, partners.Hooks{
		CreateConversation:        messaging.CreateConversation,
		CancelFutureRegistrations: eventService.CancelFutureRegistrations,
	})
	homeService := home.NewService(deps.DB, ticketService, eventService, []home.CountSource{
		ticketService.AddHomeCounts,
		notificationService.AddHomeCounts,
		messagingService.AddHomeCounts,
		accountService.AddHomeCounts,
		contractService.AddHomeCounts,
		inventoryService.AddHomeCounts,
	})

	return application{
		authenticate: authService.AuthenticateToken,
		handler: apiHandler{
			accountsHandler:      accountHandler,
			centersHandler:       centers.NewHandler(centers.NewService(deps.DB, employees.CopyEmployee)),
			employeesHandler:     employees.NewHandler(employees.NewService(deps.DB, accountService, ticketService.CountOpenTasks)),
			partnersHandler:      partners.NewHandler(partnerService),
			authHandler:          auth.NewHandler(authService),
			eventsHandler:        events.NewHandler(eventService),
			ticketsHandler:       tickets.NewHandler(ticketService),
			homeHandler:          home.NewHandler(homeService),
			checklistsHandler:    checklists.NewHandler(checklistService),
			contractsHandler:     contracts.NewHandler(contractService),
			inventoryHandler:     inventory.NewHandler(inventoryService),
			notificationsHandler: notifications.NewHandler(notificationService),
			messagingHandler:     messaging.NewHandler(messagingService),
		},
		rawRoutes: []rawRoute{
			{method: http.MethodGet, path: "/healthz", tokenSource: noToken, handler: reportLiveness},
			{method: http.MethodGet, path: "/readyz", tokenSource: noToken, handler: reportReadiness(deps.DB)},
			{method: http.MethodGet, path: "/account-link", tokenSource: noToken, handler: accountHandler.ShowLinkPage},
			{method: http.MethodHead, path: "/account-link", tokenSource: noToken, handler: accountHandler.ShowLinkPage},
			{method: http.MethodPost, path: "/media", bodyLimit: media.MaxRequestBytes, handler: mediaHandler.UploadMedia},
			{method: http.MethodGet, path: "/media/:mediaKey", handler: mediaHandler.DownloadMedia},
			{method: http.MethodGet, path: notifications.RecordPagePath, tokenSource: noToken, handler: notifications.ServeRecordPage},
			{method: http.MethodGet, path: "/ws", tokenSource: queryToken, handler: socketHandler.OpenSocket},
		},
		workers: []worker{hub.Run, deps.Jobs.Run},
	}
}
