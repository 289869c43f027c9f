"""The office administrator's services. They flush, and the caller commits."""
